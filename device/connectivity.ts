import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address to test reachability.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Only chooses the wording of a failure. It can be wrong, so it never stops a request. */
export const isOffline = async (): Promise<boolean> => (await NetInfo.refresh()).isConnected === false;
