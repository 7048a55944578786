jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-crypto', () => require('./crypto'));
jest.mock('expo-file-system', () => require('./files'));
jest.mock('expo-secure-store', () => require('./keychain'));
jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('expo-linking', () => ({ createURL: (path) => `notice-explainer://${path}` }));
jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');
