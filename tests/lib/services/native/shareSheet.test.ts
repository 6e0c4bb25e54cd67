import { shareAsync } from 'expo-sharing';
import { shareSheet } from '@/lib/services/native/shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('declares the file as a PNG on both platforms', async () => {
  await shareSheet.shareImage('file:///image.png');
  expect(shareAsync).toHaveBeenCalledWith('file:///image.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});
