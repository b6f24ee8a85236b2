// Metro bundles the whole of a library, such as zod's sixty languages. esbuild keeps only what these lists export.
const path = require('node:path');
const { buildSync } = require('esbuild');

const LISTS = [
  '../../core/src/records/zod.ts',
  '../../core/src/records/uuid.ts',
  '../../core/src/import/libraries.ts',
  '../src/components/common/form/hookForm.ts',
].map((list) => path.join(__dirname, list));

/** Returns each list's path with that of the file which stands in for it. */
exports.writeTrimmedLibraries = () =>
  new Map(
    LISTS.map((list) => {
      const outfile = path.join(__dirname, `../.cache/trimmed-${path.parse(list).name}.js`);
      buildSync({ entryPoints: [list], bundle: true, format: 'esm', external: ['react'], outfile });
      return [list, outfile];
    }),
  );
