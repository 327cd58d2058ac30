import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';

process.env.EXPO_PUBLIC_API_URL = 'https://api.renolark.test';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// The router's test library forces Reanimated's mock, which lacks functions that the app uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map();
  return {
    getItemAsync: async (key) => valuesByKey.get(key) ?? null,
    setItemAsync: async (key, value) => void valuesByKey.set(key, value),
    deleteItemAsync: async (key) => void valuesByKey.delete(key),
  };
});

jest.mock('expo-image', () => {
  const { Image } = jest.requireActual('expo-image');
  return {
    Image: Object.assign(Image, {
      clearMemoryCache: jest.fn(),
      clearDiskCache: jest.fn(),
      prefetch: jest.fn(),
      writeToCacheAsync: jest.fn(async () => undefined),
    }),
  };
});

jest.mock('expo-file-system', () => {
  class Entry {
    static downloadFileAsync = jest.fn(async (_url, destination) => destination);
    exists = true;
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    create() {}
    delete() {}
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: [{ uri: 'file:///picked', width: 4032, height: 3024 }],
  })),
  getPendingResultAsync: jest.fn(async () => null),
}));

jest.mock('expo-image-manipulator', () => {
  const context = {
    crop: () => context,
    resize: () => context,
    renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///cropped.jpg' }) }),
  };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(),
}));
