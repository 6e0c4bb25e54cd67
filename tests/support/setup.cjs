jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));

jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, {
    clearMemoryCache: async () => true,
    clearDiskCache: async () => true,
  }),
}));
