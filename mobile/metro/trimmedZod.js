// Metro would bundle all of zod, sixty languages included. esbuild keeps only what core's list exports.
const path = require('node:path');
const { buildSync } = require('esbuild');

exports.ZOD_LIST = path.join(__dirname, '../../core/src/records/zod.ts');

/** Returns the file's path. */
exports.writeTrimmedZod = () => {
  const outfile = path.join(__dirname, '../.cache/trimmed-zod.js');
  buildSync({ entryPoints: [exports.ZOD_LIST], bundle: true, format: 'esm', outfile });
  return outfile;
};
