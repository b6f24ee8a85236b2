// Metro bundles whatever a library's index re-exports. These imports of parts that the app never uses are
// resolved to an empty module; a file that imports the same part directly still gets it.
// If something from one of these libraries is unexpectedly undefined, remove its entry.

const REANIMATED = 'react-native-reanimated/(src|lib/module)';

const UNUSED = [
  // Icons for native tab bars, which would also put 14 typefaces in the Android app.
  { in: 'expo-router/build/native-tabs/utils/materialIconConverter', imports: /^expo-symbols$/ },

  // The Add menu needs only timed animation of a style.
  { in: `${REANIMATED}/index`, imports: /screenTransition|PerformanceMonitor|interpolateColor|jestUtils/ },
  { in: `${REANIMATED}/layoutReanimation/index`, imports: /defaultAnimations|defaultTransitions/ },
  { in: `${REANIMATED}/animation/index`, imports: /clamp|decay|repeat|sequence|spring/ },
  { in: `${REANIMATED}/hook/index`, imports: /Keyboard|Scroll|Sensor|Event|Handler|FrameCallback/ },
  // Called only behind a check for the browser.
  {
    in: `${REANIMATED}/createAnimatedComponent/AnimatedComponent`,
    imports: /layoutReanimation\/web/,
    phonesOnly: true,
  },
  { in: `${REANIMATED}/updateProps/updateProps`, imports: /common\/web/, phonesOnly: true },

  // The charts use no filters, and parse no XML.
  { in: 'react-native-svg/src/(elements|ReactNativeSVG)', imports: /filters\/|xml|fetchData|deprecated/ },
].map((entry) => ({ ...entry, in: new RegExp(`/node_modules/${entry.in}\\.[\\w.]+$`) }));

exports.isUnused = (importer, specifier, platform) =>
  UNUSED.some(
    (entry) =>
      entry.imports.test(specifier) &&
      entry.in.test(importer.replaceAll('\\', '/')) &&
      !(entry.phonesOnly && platform === 'web'),
  );
