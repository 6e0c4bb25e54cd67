import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '@/lib/services/images';

export const shareSheet: ShareSheet = {
  shareImage: (uri) =>
    shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
};
