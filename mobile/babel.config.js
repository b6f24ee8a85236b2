module.exports = {
  // zustand's web build uses import.meta, which a plain script cannot.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  env: {
    // Less boilerplate in each of 2,000 modules saves 60 kB of bytecode.
    production: { assumptions: { enumerableModuleMeta: true, noClassCalls: true } },
  },
};
