jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => {
  const netInfo = require('@react-native-community/netinfo/jest/netinfo-mock');
  // Like the real module, and unlike its mock, report the current state to a new listener.
  netInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: true });
    return jest.fn();
  });
  return netInfo;
});
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// Importing @react-navigation/stack logs this deprecation once in every test file.
const logWarning = console.warn;
jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
  if (!/^InteractionManager has been deprecated/.test(message)) logWarning(message, ...details);
});
