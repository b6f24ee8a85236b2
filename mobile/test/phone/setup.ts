// Native modules are replaced by the doubles in ./doubles, which keep the quirks of the libraries' native source.
// A test reads or steers one by importing its state from there.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-secure-store', () => require('./doubles/secureStore'));
jest.mock('expo-crypto', () => require('./doubles/crypto'));
jest.mock('expo-file-system', () => require('./doubles/fileSystem'));
jest.mock('expo-document-picker', () => require('./doubles/documentPicker'));
jest.mock('expo-print', () => require('./doubles/outgoing').print);
jest.mock('expo-sharing', () => require('./doubles/outgoing').sharing);
jest.mock('expo-mail-composer', () => require('./doubles/outgoing').mail);
jest.mock('expo-notifications', () => require('./doubles/notifications'));
// Seeing Node's Buffer, it takes Expo's decoder for a complete one. The bundles stage runs the real library.
jest.mock('@exodus/bytes/encoding-lite.js', () => require('node:util'));

// These stand below their library's JavaScript, which runs for real.
const { NativeModules } = require('react-native');
if (process.env.EXPO_OS === 'ios') {
  NativeModules.AppleHealthKit = require('./doubles/healthKit').healthKit;
} else {
  NativeModules.HealthConnect = require('./doubles/healthConnect').healthConnect;
  NativeModules.RNGoogleSignin = require('./doubles/googleSignIn').googleSignIn;
  Object.assign(NativeModules, require('./doubles/pickerDialog').pickerModules);
}
