module.exports = {
  // zustand's web build uses import.meta, which a plain script cannot.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
};
