// The native half of netinfo. Only Android's knows whether the internet can be reached.
import { DeviceEventEmitter, Platform } from 'react-native';

const stateOf = (isConnected) => ({
  type: isConnected ? 'wifi' : 'none',
  isConnected,
  ...(Platform.OS === 'android' && { isInternetReachable: isConnected }),
});

export const netInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => stateOf(true),
};

export const setConnected = (isConnected) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', stateOf(isConnected));
