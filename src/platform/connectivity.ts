import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './app-dependencies';

export function createConnectivity(): Connectivity {
  // By default, the first listener starts polling a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not pause the queue.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
}
