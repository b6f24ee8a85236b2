// Metro would bundle all of zod, sixty languages included. esbuild keeps only what the source calls.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const SOURCE_FOLDERS = ['../../core/src', '../src'].map((folder) => path.join(__dirname, folder));

/** Everything that the source reaches as `z.name`. */
function namesInUse() {
  const source = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => readFileSync(path.join(folder, file), 'utf8')),
  ).join('\n');
  const used = new Set(Array.from(source.matchAll(/\bz\s*\.(\w+)/g), ([, name]) => name));
  // The rest are types. `z.core` is a namespace that holds all of zod, and serves here for its types alone.
  return Object.keys(require('zod/mini')).filter((name) => used.has(name) && name !== 'core');
}

/** Returns the file's path. */
exports.writeTrimmedZod = () => {
  const outfile = path.join(__dirname, '../.cache/zod.js');
  buildSync({
    stdin: { contents: `export { ${namesInUse().join(', ')} } from 'zod/mini';`, resolveDir: __dirname },
    bundle: true,
    format: 'esm',
    outfile,
  });
  return outfile;
};
