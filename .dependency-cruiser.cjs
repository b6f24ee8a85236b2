// `./x` means `x.web.ts` in a browser and `x.ios.ts` on an iPhone, so lint runs this once for each PLATFORM.
const platform = process.env.PLATFORM ?? 'web';

module.exports = {
  forbidden: [{ name: 'no-import-cycles', severity: 'error', from: {}, to: { circular: true } }],
  options: {
    includeOnly: '^(core|server|mobile)/src/',
    tsConfig: { fileName: require('node:path').join(__dirname, 'mobile/tsconfig.json') },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      extensions: [`.${platform}.ts`, `.${platform}.tsx`, '.ts', '.tsx', '.js'],
    },
  },
};
