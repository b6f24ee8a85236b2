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

function answer({ method, path, query, body }) {
  const [, collection, id] = path.split('/');
  if (server.isDown)
    throw new ApiError(0, { code: 'no_answer', message: 'The server could not be reached.' });
  if (path.endsWith('/verify') && body.code !== CODE) {
    throw new ApiError(400, { code: 'invalid', message: 'That code is not right.' });
  }
  if (collection === 'auth') return { token: 'token', profile: server.profile };
  if (collection === 'account') return undefined;
  if (collection === 'changes') {
    const items = server.changes.slice(Number(query.cursor ?? 0));
    return { items, cursor: String(server.changes.length), more: false, progress: 1 };
  }
  if (method === 'GET') return { items: [], next: null };
  if (server.refusal) throw new ApiError(400, { code: 'invalid', message: server.refusal });
  if (collection === 'profile')
    return (server.profile = { ...server.profile, ...body, version: server.profile.version + 1 });
  return server.put(collection, id, method === 'DELETE' ? { deleted: true, ...query } : body);
}

export const createApi = () => async (request) => ({
  status: request.path === '/account' ? 204 : 200,
  serverTime: Date.now(),
  data: answer(request),
});
