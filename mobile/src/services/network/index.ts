import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from './types';

export const network: NetworkService = {
  onChange(listener) {
    // Left on, the reachability check polls a Google address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    let wasConnected: boolean | null | undefined;
    NetInfo.addEventListener(({ isConnected }) => {
      if (wasConnected !== undefined && isConnected !== wasConnected) listener();
      wasConnected = isConnected;
    });
  },
};
