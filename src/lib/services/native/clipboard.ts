import { getImageAsync, setImageAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { ImageClipboard } from '@/lib/services/images';
import { ensureDirectory } from './fileEntries';

export const clipboard: ImageClipboard = {
  async readImage() {
    const image = await getImageAsync({ format: 'png' });
    if (!image) return null;
    const base64 = image.data.replace('data:image/png;base64,', '');
    const file = new File(Paths.cache, 'paste', `${randomUUID()}.png`);
    ensureDirectory(file.parentDirectory);
    file.write(base64, { encoding: 'base64' });
    return { uri: file.uri, name: null };
  },
  async writeImage(uri) {
    await setImageAsync(await new File(uri).base64());
  },
};
