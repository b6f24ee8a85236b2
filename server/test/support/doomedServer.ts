// A server process that is killed at the step of a deletion that its argument names..
import { selectMarked } from '../../src/account/erase';
import { startTestServer } from './testServer';

const WRITES_AFTER_MARK = { 'after the mark': 0, 'during the erase': 1 };

function die(): Promise<never> {
  process.kill(process.pid, 'SIGKILL');
  return new Promise(() => undefined);
}

async function main() {
  const { DATA_DIR, DATABASE_URL } = process.env;
  const server = await startTestServer({ dataDir: DATA_DIR, env: { DATABASE_URL } });
  await server.catchUp();
  const { database } = server.context;
  const { write } = database;
  let writesLeft = WRITES_AFTER_MARK[process.argv[2]] ?? Infinity;
  database.write = async (work) => {
    const isMarked = (await selectMarked(database.reader)).length > 0;
    return isMarked && writesLeft-- === 0 ? die() : write(work);
  };
  database.scrub = die;
  process.on('disconnect', () => process.exit(1));
  process.send?.(server.url);
}

void main();
