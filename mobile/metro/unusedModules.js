// Metro bundles whatever a library's index re-exports. These imports of parts that the app never uses are
// resolved to an empty module; a file that imports the same part directly still gets it.
// If something from one of these libraries is unexpectedly undefined, remove its entry.

const REANIMATED = 'react-native-reanimated/(src|lib/module)';

/** Phones only. A test holds that no bundled library names any of them. */
exports.UNUSED_OF_REACT_NATIVE = [
  'ActionSheetIOS',
  'Clipboard',
  'DrawerLayoutAndroid',
  'ImageBackground',
  'InputAccessoryView',
  'PermissionsAndroid',
  'ProgressBarAndroid',
  'PushNotificationIOS',
  'ToastAndroid',
  'TouchableHighlight',
  'TouchableNativeFeedback',
  'TouchableOpacity',
  'TouchableWithoutFeedback',
  'Vibration',
  'VirtualView',
];

const UNUSED = [
  {
    in: 'react-native/index',
    imports: new RegExp(`/(Components/Button|${exports.UNUSED_OF_REACT_NATIVE.join('|')})$`),
  },

  // Reminders are local, so nothing asks for a push token.
  { in: 'expo-notifications/build/index', imports: /Token|topic|Task|Categor|ChannelGroup|Badge|unregister/ },

  // The list of routes is turned off in app.config.ts.
  { in: 'expo-router/build/(ExpoRoot|exports|getRoutes)', imports: /views\/(use)?Sitemap$/ },

  // Icons for native tab bars, which would also put 14 typefaces in the Android app.
  { in: 'expo-router/build/native-tabs/utils/materialIconConverter', imports: /^expo-symbols$/ },

  // Screens draw their own headers, and the tab bar is not the native one.
  { in: 'expo-router/build/layouts/stack-utils/(index|StackScreen)', imports: /\/toolbar$/ },
  { in: 'react-native-screens/src/index', imports: /components\/tabs/ },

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

  // The charts are paths and text, with no filters, transforms or XML.
  { in: 'react-native-svg/src/elements', imports: /elements\/(?!(G|Path|Svg|Text|TSpan)$)/ },
  { in: 'react-native-svg/src/ReactNativeSVG', imports: /xml|fetchData|deprecated|fabric$/ },
  { in: 'react-native-svg/src/lib/extract/extractTransform', imports: /\/transform(ToRn)?$/ },
].map((entry) => ({ ...entry, in: new RegExp(`/node_modules/${entry.in}\\.[\\w.]+$`) }));

exports.isUnused = (importer, specifier, platform) =>
  UNUSED.some(
    (entry) =>
      entry.imports.test(specifier) &&
      entry.in.test(importer.replaceAll('\\', '/')) &&
      !(entry.phonesOnly && platform === 'web'),
  );
