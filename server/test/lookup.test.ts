import { clientFor } from './support/client';
import { startLocalService } from './support/localService';
import { startTestServer } from './support/testServer';

let server, chembl, call, respond, requests;
beforeAll(async () => {
  chembl = await startLocalService((request, response) => {
    requests.push(request);
    respond(response);
  });
  server = await startTestServer({ chemblUrl: `${chembl.url}/data/` });
  ({ call } = await clientFor(server, 'asker@example.com'));
});
afterAll(async () => {
  await server.close();
  await chembl.close();
});
beforeEach(() => {
  requests = [];
  answerWith();
});
afterEach(() => jest.restoreAllMocks());

function answerWith(...molecules) {
  respond = (response) =>
    response.end(JSON.stringify({ molecules, page_meta: { total_count: molecules.length } }));
}

const molecule = (number, name, more = {}) => ({
  molecule_chembl_id: `CHEMBL${number}`,
  pref_name: name,
  max_phase: null,
  molecule_hierarchy: null,
  molecule_synonyms: [],
  ...more,
});
const synonym = (name, type = 'TRADE_NAME') => ({ molecule_synonym: name, syn_type: type });
const lookUp = (text) => call('GET', `/medications/lookup?q=${encodeURIComponent(text)}`);

test('salts fold into their parent with their brands, and unnamed hits are dropped', async () => {
  const molecule_hierarchy = { parent_chembl_id: 'CHEMBL1' };
  answerWith(
    molecule(3, null),
    molecule(2, 'ELTROMBOPAG OLAMINE', {
      molecule_hierarchy,
      molecule_synonyms: [synonym('PROMACTA'), synonym('Revolade'), synonym('SB-1', 'RESEARCH_CODE')],
    }),
    molecule(1, 'ELTROMBOPAG', { molecule_hierarchy, molecule_synonyms: [synonym('Promacta')] }),
  );
  expect((await lookUp('eltrombopag')).body.items).toEqual([
    { name: 'Eltrombopag', otherNames: ['Eltrombopag olamine', 'Promacta', 'Revolade'], chemblId: 'CHEMBL1' },
  ]);
});

test('exact names come first, then exact brands, then approved medicines in either spelling', async () => {
  answerWith(
    molecule(1, 'UNTRIED'),
    molecule(2, 'IN TRIALS', { max_phase: '2.0' }),
    molecule(3, 'APPROVED AS TEXT', { max_phase: '4.0' }),
    molecule(4, 'APPROVED AS NUMBER', { max_phase: 4 }),
    molecule(5, 'BRANDED', { molecule_synonyms: [synonym('Sought')] }),
    molecule(6, 'SOUGHT'),
  );
  const { items } = (await lookUp(' Sought ')).body;
  expect(items.map(({ name }) => name)).toEqual([
    'Sought',
    'Branded',
    'Approved as text',
    'Approved as number',
    'In trials',
    'Untried',
  ]);
});

test('no hits is an empty list', async () => {
  expect(await lookUp('nothing')).toEqual({ status: 200, body: { items: [] } });
});

test('ChEMBL is sent the text as text, and nothing about who asked', async () => {
  await lookUp('a&limit=1 #é');
  const [{ url, headers }] = requests;
  const { pathname, searchParams } = new URL(url, chembl.url);
  expect(pathname).toBe('/data/molecule/search.json');
  expect(Object.fromEntries(searchParams)).toEqual({ q: 'a&limit=1 #é', limit: '50' });
  expect(JSON.stringify(headers)).not.toMatch(/authorization|cookie|forwarded|asker/i);
});

test('ChEMBL is not asked without a token or 3 letters', async () => {
  expect((await server.app.inject('/medications/lookup?q=aspirin')).statusCode).toBe(401);
  expect(await lookUp(' ab ')).toMatchObject({
    status: 400,
    body: { fields: { q: expect.stringContaining('3 letters') } },
  });
  expect(requests).toEqual([]);
});

test.each([
  ['an HTML error', (response) => response.writeHead(500).end('<h1>private-medicine</h1>')],
  ['a JSON error', (response) => response.writeHead(400).end('{"error_message":"private-medicine"}')],
  ['HTML with a 200', (response) => response.end('<p>private-medicine')],
  ['JSON of another shape', (response) => response.end('{}')],
  ['a dropped connection', (response) => response.destroy()],
])('%s is a 502 that offers free text, and the search is not logged', async (_, failure) => {
  respond = failure;
  expect(await lookUp('private-medicine')).toMatchObject({
    status: 502,
    body: { code: 'lookup_failed', message: expect.stringContaining('type the name') },
  });
  expect(server.output.join()).not.toContain('private-medicine');
});

function failOnceThen(next) {
  respond = (response) => (requests.length === 1 ? response.writeHead(503).end('Busy') : next(response));
}

test('a quick server error is tried again', async () => {
  answerWith(molecule(25, 'ASPIRIN'));
  failOnceThen(respond);
  expect(await lookUp('aspirin')).toMatchObject({ status: 200, body: { items: [{ name: 'Aspirin' }] } });
});

test.each([
  ['a server error that lasts', 500, 0, 2],
  ['a slow server error', 504, 8000, 1],
  ['a refusal', 429, 0, 1],
])('%s is not asked over and over', async (_, status, tookMs, tries) => {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  respond = (response) => {
    clock.mockReturnValue(tookMs);
    response.writeHead(status).end();
  };
  expect(await lookUp('aspirin')).toMatchObject({ status: 502 });
  expect(requests).toHaveLength(tries);
});

test('both tries share 12 seconds, which also end an answer that never does', async () => {
  const deadline = new AbortController();
  const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal);
  failOnceThen((response) => response.write('{"molecules":[', () => deadline.abort()));
  expect(await lookUp('aspirin')).toMatchObject({ status: 502, body: { code: 'lookup_failed' } });
  expect(timeout.mock.calls).toEqual([[12_000]]);
});
