// Stands in for the API client, since the phone presets have no network. The browser tests use the real server.
const actual = jest.requireActual('@/data/api');
const STAMPS = { createdAt: '2024-01-01T00:00:00.000Z', updatedAt: '2024-01-01T00:00:00.000Z', version: 0 };

export const CODE = '123456';
export const { ApiError } = actual;

export const server = {
  profile: undefined,
  changes: [],
  isDown: false,
  /** The message with which writes are refused. */
  refusal: undefined,

  reset(profile) {
    const account = { id: 'sam', email: 'sam@example.org', plateletReference: 30, ...STAMPS, ...profile };
    Object.assign(server, { profile: account, changes: [], isDown: false, refusal: undefined });
  },
  put(collection, id, fields) {
    const record = { ...STAMPS, id, ...fields, version: server.changes.length + 1 };
    server.changes.push({ collection, ...record });
    return record;
  },
  list(collection) {
    const latest = new Map(
      server.changes
        .filter((change) => change.collection === collection)
        .map((change) => [change.id, change]),
    );
    return [...latest.values()].filter(({ deleted }) => !deleted);
  },
};

function store({ collection, id, fields, createdAt, updatedAt, changedAt }) {
  if (server.refusal) return { outcome: 'refused', error: { code: 'invalid', message: server.refusal } };
  const written = { ...(fields ?? { deleted: true }), createdAt, updatedAt, changedAt };
  if (collection === 'profile')
    server.profile = server.put(collection, server.profile.id, { ...written, email: server.profile.email });
  else server.put(collection, id, written);
  return { outcome: 'stored', standing: server.changes.at(-1) };
}

function answer({ method, path, query, body, held }) {
  const [, collection] = path.split('/');
  if (server.isDown) throw new ApiError({ code: 'no_answer', message: 'The server could not be reached.' });
  if (path.endsWith('/verify') && body.code !== CODE) {
    throw new ApiError({ code: 'invalid', message: 'That code is not right.' });
  }
  // It never brings news, so a test says when the app pulls.
  if (held) return new Promise((_resolve, reject) => held.signal.addEventListener('abort', reject));
  if (collection === 'auth') return { token: 'token', profile: server.profile };
  if (collection === 'account') return undefined;
  if (collection === 'profile') return server.profile;
  if (collection !== 'changes') return { items: [], next: null };
  if (method === 'POST') return { results: body.writes.map(store) };
  const items = server.changes.slice(Number(query.cursor ?? 0));
  return { items, cursor: String(server.changes.length), more: false, progress: 1 };
}

export const createApi = () => async (request) => ({
  status: request.path === '/account' ? 204 : 200,
  data: await answer(request),
  serverTime: Date.now(),
});
