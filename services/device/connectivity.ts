import NetInfo from '@react-native-community/netinfo';
import type { WatchConnectivity } from './adapters';

// Its probe would call a Google address, and is wrong wherever that is blocked.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnectivity: WatchConnectivity = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
