import fc from 'fast-check';

fc.configureGlobal({seed: 20270106, numRuns: 150});

// A proxy from the environment must not get between the tests and their own loopback server.
process.env.no_proxy = '127.0.0.1';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-font', () => ({useFonts: () => [true, null], isLoaded: () => true, loadAsync: async () => undefined}));
