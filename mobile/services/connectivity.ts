import NetInfo from '@react-native-community/netinfo';

// Its reachability check calls an outside host. Our own requests tell us whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection = (listener: (isOnline: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
