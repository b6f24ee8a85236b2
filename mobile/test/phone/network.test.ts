import { network } from '@/services/network';
import { setConnected } from './doubles/netInfo';

// The library's own JavaScript runs, since that is what would poll.
jest.mock('@react-native-community/netinfo', () => {
  Object.assign(require('react-native').NativeModules.RNCNetInfo, require('./doubles/netInfo').netInfo);
  return jest.requireActual('@react-native-community/netinfo');
});

test('a change of connection is noticed without a request to any host', async () => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  const onChange = jest.fn();
  network.onChange(onChange);
  await jest.advanceTimersByTimeAsync(1000);
  expect(onChange).not.toHaveBeenCalled();

  [false, true, true].forEach(setConnected);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(onChange).toHaveBeenCalledTimes(2);
  expect(fetch).not.toHaveBeenCalled();
});
