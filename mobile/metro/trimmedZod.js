// Metro would bundle all of zod, sixty languages included. esbuild keeps only what the source calls.
const path = require('node:path');
const { buildSync } = require('esbuild');

/** Everything that the source reaches as `z.name`. */
function namesInUse(source) {
  const used = new Set(Array.from(source.matchAll(/\bz\s*\.(\w+)/g), ([, name]) => name));
  // The rest are types. `z.core` is a namespace that holds all of zod, and serves here for its types alone.
  return Object.keys(require('zod/mini')).filter((name) => used.has(name) && name !== 'core');
}

/** Returns the import that it stands in for, and the file's path. */
exports.writeTrimmedZod = (source) => {
  const outfile = path.join(__dirname, '../.cache/zod.js');
  buildSync({
    stdin: {
      contents: `export { ${namesInUse(source).join(', ')} } from 'zod/mini';`,
      resolveDir: __dirname,
    },
    bundle: true,
    format: 'esm',
    outfile,
  });
  return ['zod/mini', outfile];
};
