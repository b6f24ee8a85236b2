import { freshDatabaseUrl } from '../support/postgres';
import { samples } from '../support/samples';
import { commandUnderTest } from '../support/serverProcess';

const onPostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

onPostgres('two server processes on one PostgreSQL database', () => {
  const command = commandUnderTest();
  const EMAIL = 'kim@example.com';
  let pair;

  beforeEach(async () => {
    const env = { DATABASE_URL: await freshDatabaseUrl(), SECRET: 's'.repeat(32) };
    // Started together, so both find an empty database to migrate.
    pair = await Promise.all([command.start(env), command.start(env)]);
  });

  /** Makes `count` calls at once, half on each server, and counts each status. */
  async function statusesOf(count, call) {
    const answers = await Promise.all(Array.from({ length: count }, (_, turn) => call(pair[turn % 2], turn)));
    const counts = {};
    for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
    return counts;
  }

  test('miss no change under concurrent writes', async () => {
    const token = await pair[0].signIn();
    const clients = pair.map((server) => server.as(token));
    const versions = new Map();
    let isWriting = true;
    const writers = Array.from({ length: 8 }, async (_, writer) => {
      const [here, there] = [clients[writer % 2], clients[1 - (writer % 2)]];
      for (let turn = 0; turn < 20; turn++) {
        let { body } = await here.save();
        if (turn % 4 === 0)
          ({ body } = await there.call('PUT', `/platelets/${body.id}`, samples().platelets));
        versions.set(body.id, body.version);
      }
    });
    const writing = Promise.all(writers).finally(() => (isWriting = false));

    // Short pages are cut among the writes; long ones keep the cursor right behind those under way.
    async function follow(limit) {
      const seen = new Map();
      for (let turn = 0, cursor = '', isLast = false; !isLast; turn++) {
        const wasWriting = isWriting;
        const { body } = await clients[turn % 2].call('GET', `/changes?limit=${limit}&cursor=${cursor}`);
        for (const item of body.items) if (item.collection === 'platelets') seen.set(item.id, item.version);
        cursor = body.cursor;
        isLast = !wasWriting && !body.more;
      }
      return seen;
    }
    const [short, long] = await Promise.all([follow(3), follow(2000), writing]);
    expect(new Set(versions.values()).size).toBe(160);
    expect(short).toEqual(versions);
    expect(long).toEqual(versions);
  });

  test("share an address's 5 short codes", async () => {
    expect(await statusesOf(5, (server) => server.askForCode(EMAIL))).toEqual({ 204: 5 });
    await pair[1].askForCode(EMAIL);
    const [longCode] = await pair[1].printed(/\d{4}( \d{4}){3}/);
    expect((await pair[0].verify(EMAIL, longCode)).status).toBe(200);
  });

  test("share a code's 5 tries", async () => {
    await pair[0].askForCode(EMAIL);
    const code = await pair[0].codeFor(EMAIL);
    const wrong = code === '000000' ? '000001' : '000000';
    expect(await statusesOf(5, (server) => server.verify(EMAIL, wrong))).toEqual({ 400: 5 });
    expect(await statusesOf(2, (server) => server.verify(EMAIL, code))).toEqual({ 400: 2 });
  });

  test("accept each other's codes, once", async () => {
    await pair[0].askForCode(EMAIL);
    const code = await pair[0].codeFor(EMAIL);
    expect((await pair[1].verify(EMAIL, code)).status).toBe(200);
    expect((await pair[0].verify(EMAIL, code)).status).toBe(400);
  });
});
