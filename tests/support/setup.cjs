jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));

jest.mock('expo-image', () => ({
  Image: {
    clearMemoryCache: jest.fn(async () => true),
    clearDiskCache: jest.fn(async () => true),
  },
}));
