// Ionicons names 1,300 icons. This keeps those whose name is a string in the source, and their outlined twins.
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const GLYPH_MAP = '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

/** Returns the import that it stands in for, and the file's path. */
exports.writeTrimmedGlyphs = (source) => {
  const strings = new Set(source.match(/(?<=['"])[\w-]+(?=['"])/g));
  const used = Object.entries(require(GLYPH_MAP)).filter(
    ([name]) => strings.has(name) || strings.has(name.replace(/-outline$/, '')),
  );
  const outfile = path.join(__dirname, '../.cache/glyphs.json');
  writeFileSync(outfile, JSON.stringify(Object.fromEntries(used)));
  return [GLYPH_MAP, outfile];
};
