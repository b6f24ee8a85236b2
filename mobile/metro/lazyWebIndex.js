// Libraries import all of react-native-web, whose index runs every component and adds its styles to the page.
// This index runs a component when it is first used.
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

/** Returns the file's path. */
exports.writeLazyWebIndex = () => {
  const index = readFileSync(require.resolve('react-native-web/dist/index.js'), 'utf8');
  const getters = Array.from(
    index.matchAll(/^export \{ default as (\w+) \} from '\.(.+)';$/gm),
    ([, name, file]) => `get ${name}() { return require('react-native-web/dist${file}').default; },`,
  );
  const outfile = path.join(__dirname, '../.cache/react-native-web.js');
  mkdirSync(path.dirname(outfile), { recursive: true });
  writeFileSync(outfile, `module.exports = { __esModule: true,\n${getters.join('\n')}\n};\n`);
  return outfile;
};
