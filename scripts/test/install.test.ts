// Installs the package as a host would, and uses it through its command.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { version } from '../../package.json';
import { MINUTES, output, plainEnv, ROOT, scratchFolder, snapshotInto } from './support';

const scratch = scratchFolder();
const running = new Set<() => Promise<void>>();

// Where no prebuilt SQLite can be fetched, this compiles it in seconds rather than minutes.
const QUICK_COMPILE = { CFLAGS: '-O0', CXXFLAGS: '-O0', JOBS: 'max' };

function emptyFolder(name) {
  mkdirSync(path.join(scratch, name));
  return path.join(scratch, name);
}

const install = (folder, source) =>
  output(
    folder,
    ['npm', 'install', '--prefix', folder, '--prefer-offline', '--no-audit', source],
    QUICK_COMPILE,
  );

const commandIn = (folder) => path.join(folder, 'node_modules/.bin/symptom-diary');

async function pack(project, ...flags) {
  return path.join(
    scratch,
    await output(project, ['npm', 'pack', '--silent', '--pack-destination', scratch, ...flags]),
  );
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as any;
  await once(probe.close(), 'close');
  return port;
}

/** Starts the installed command with its default data folder, inside a home folder of its own. */
async function serve(folder) {
  const port = await freePort();
  const home = `${folder}-home`;
  const child = spawn(commandIn(folder), {
    cwd: folder,
    env: { PATH: plainEnv().PATH, HOME: home, PORT: port },
  });
  const exited = once(child, 'exit');
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (printed += text));

  async function seen(pattern) {
    while (!pattern.test(printed)) {
      if (child.exitCode !== null) throw new Error(`The server stopped:\n${printed}`);
      await Promise.race([once(child.stdout, 'data'), exited]);
    }
    return printed.match(pattern);
  }

  async function stop() {
    running.delete(stop);
    child.kill();
    await exited;
  }
  running.add(stop);

  const [url] = await seen(/http:\/\/127\.0\.0\.1:\d+/);
  const post = (route, body, headers = {}) =>
    fetch(url + route, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });

  async function signIn(email) {
    await post('/auth/email-code', { email });
    const [, code] = await seen(/Sign-in code for \S+: (\d{6})/);
    const { token } = await (await post('/auth/email-code/verify', { email, code })).json();
    return { authorization: `Bearer ${token}` };
  }

  return { url, post, signIn, stop };
}

async function expectApiAndApp(url) {
  expect(await (await fetch(`${url}/health`)).json()).toMatchObject({ status: 'ok' });
  const page = await fetch(url);
  expect(page.url).toBe(`${url}/app/`);
  expect(await page.text()).toContain('<title>Symptom Diary</title>');

  // The service worker lists every file of the app, so none was lost in packing.
  const worker = await (await fetch(`${url}/app/sw.js`)).text();
  const files = [...worker.matchAll(/url:"([^"]+)"/g)]
    .map(([, file]) => file)
    .filter((file) => file !== 'index.html');
  expect(files.map((file) => path.extname(file))).toEqual(expect.arrayContaining(['.js', '.ttf']));
  for (const file of files) {
    const answer = await fetch(`${url}/app/${file}`);
    await answer.arrayBuffer();
    expect([file, answer.status, /html/.test(answer.headers.get('content-type'))]).toEqual([
      file,
      200,
      false,
    ]);
  }
}

afterEach(() => Promise.all([...running].map((stop) => stop())));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

test('the lock file names no registry', () => {
  expect(readFileSync(path.join(ROOT, 'package-lock.json'), 'utf8')).not.toMatch(/"resolved": "http/);
});

test(
  'installed from a packed file, it serves the API and the app, and an upgrade keeps the data',
  async () => {
    const folder = emptyFolder('packed');
    const packed = await pack(ROOT);
    await install(folder, packed);
    expect(await output(folder, [commandIn(folder), '--version'])).toContain(version);
    expect(await output(folder, [commandIn(folder), '--help'])).toContain('DATA_DIR');

    const before = await serve(folder);
    await expectApiAndApp(before.url);
    const headers = await before.signIn('ada@example.org');
    const count = { takenAt: '2024-03-01T09:00:00+00:00', value: 25, source: 'lab' };
    const { id } = await (await before.post('/platelets', count, headers)).json();
    await before.stop();

    // The same files under a higher number make npm replace the whole package.
    await output(scratch, ['tar', '-xzf', packed]);
    const next = path.join(scratch, 'package');
    await output(next, ['npm', 'pkg', 'set', 'version=999.0.0']);
    await output(next, ['npm', 'pkg', 'delete', 'scripts']);
    await install(folder, await pack(next));
    expect(readFileSync(path.join(folder, 'node_modules/symptom-diary/package.json'), 'utf8')).toContain(
      '999.0.0',
    );

    const after = await serve(folder);
    expect(await (await fetch(`${after.url}/platelets/${id}`, { headers })).json()).toMatchObject(count);
  },
  15 * MINUTES,
);

test(
  'installed from a git URL, it builds itself and serves the API and the app',
  async () => {
    const repository = emptyFolder('repository');
    await snapshotInto(repository);
    const folder = emptyFolder('cloned');
    await install(folder, `git+${pathToFileURL(repository)}`);
    await expectApiAndApp((await serve(folder)).url);
  },
  25 * MINUTES,
);
