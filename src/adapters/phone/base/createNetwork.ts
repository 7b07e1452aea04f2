import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../../../ports/Network';

export function createNetwork(): Network {
  // By default NetInfo polls a third party's URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
