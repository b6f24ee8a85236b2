import { PostgresAdapter, type Compilable, type CompiledQuery, type Kysely } from 'kysely';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

/** The database did not do what was asked: it is full, gone or busy. The call may be repeated. */
export class DatabaseFailure extends Error {
  override name = 'DatabaseFailure';

  constructor(cause: unknown) {
    super('The database failed.', { cause });
  }
}

export function isPostgres(db: Pick<Db, 'getExecutor'>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

export async function execute<Row>(db: Db, compiled: CompiledQuery<Row>): Promise<Row[]> {
  try {
    return (await db.getExecutor().executeQuery<Row>(compiled)).rows;
  } catch (cause) {
    throw new DatabaseFailure(cause);
  }
}

class Placeholder {
  constructor(readonly name: string) {}
}

const placeholders = new Proxy({}, { get: (_, name: string) => new Placeholder(name) });

/**
 * A query that is built once for each database and then run with fresh values, since building costs more
 * than running. `build` is given placeholders: it may pass each one on by name, but cannot look at it.
 */
export function query<Row, Values = void>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const templates = new WeakMap<object, CompiledQuery<Row>>();
  return (db, values) => {
    const { adapter } = db.getExecutor();
    let template = templates.get(adapter);
    if (!template) {
      template = build(db, placeholders as Values).compile();
      templates.set(adapter, template);
    }
    const parameters = template.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    return execute(db, { ...template, parameters });
  };
}
