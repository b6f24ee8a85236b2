import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import semver from 'semver';
import { packages } from '../../package-lock.json';
import { engines } from '../../package.json';
import { output, ROOT, scratchFolder } from './support';

const LEAST_VERSIONS = engines.node.split('||').map((range) => semver.minVersion(range).version);

test.each(LEAST_VERSIONS)('every package runs on Node %s, as we say that we do', (node) => {
  const stricter = Object.entries(packages).filter(
    ([, each]: any) => !each.optional && !semver.satisfies(node, each.engines?.node ?? '*'),
  );
  expect(stricter.map(([place]) => place)).toEqual([]);
});

describe('installing', () => {
  const folder = scratchFolder();
  const write = (file, text) => writeFileSync(path.join(folder, file), text);
  const installOn = (abi) =>
    output(
      folder,
      [
        process.execPath,
        '--eval',
        `Object.defineProperty(process.versions, 'modules', { value: '${abi}' });
         import('./scripts/lib/install.mjs').then(({ ensureInstalled }) => ensureInstalled());`,
      ],
      { npm_execpath: path.join(folder, 'npm.js') },
    );
  afterAll(() => rmSync(folder, { recursive: true }));

  test('happens again when Node changes, until it succeeds', async () => {
    cpSync(path.join(ROOT, 'scripts/lib'), path.join(folder, 'scripts/lib'), { recursive: true });
    mkdirSync(path.join(folder, 'node_modules'));
    write('package-lock.json', '{"packages":{}}');
    write('node_modules/.package-lock.json', '{"packages":{}}');
    write('npm.js', 'process.exit(1)');
    expect(await installOn(115)).toBe('');
    await expect(installOn(137)).rejects.toThrow('This failed');
    write('npm.js', 'console.log("npm", process.argv[2])');
    expect(await installOn(137)).toContain('npm ci');
    expect(await installOn(137)).toBe('');
  });
});
