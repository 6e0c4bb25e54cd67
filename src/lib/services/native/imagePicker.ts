import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { ImagePicker, IncomingImage } from '@/lib/services/images';
import { getErrorCode } from './errorCode';

function toIncomingImage({ uri, fileName }: ImagePickerAsset): IncomingImage {
  return { uri, name: fileName ?? null };
}

/** The system picker needs no permission, so none is requested. */
export const imagePicker: ImagePicker = {
  async pickImages(limit) {
    try {
      const result = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        selectionLimit: limit,
        orderedSelection: true,
        // These three options make the picker copy without re-encoding.
        quality: 1,
        allowsEditing: false,
        preferredAssetRepresentationMode:
          UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      if (result.canceled) return { status: 'cancelled' };
      return { status: 'picked', images: result.assets.map(toIncomingImage) };
    } catch (error) {
      if (getErrorCode(error) !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
      return { status: 'denied' };
    }
  },
  async takePendingImages() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) {
      throw new Error(
        `Pick failed with code=${result.code}: ${result.message}`,
      );
    }
    return result?.assets?.map(toIncomingImage) ?? [];
  },
};
