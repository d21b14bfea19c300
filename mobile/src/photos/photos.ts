import { photoRoutes } from '@sports-complex/contract';
import { UIImagePickerPreferredAssetRepresentationMode, launchImageLibraryAsync } from 'expo-image-picker';
import { upload } from '@/api';

export type Pick = { outcome: 'picked'; uri: string } | { outcome: 'cancelled' | 'denied' };

/** The system's picker hands over only the chosen photo, so no permission is asked for. A device may still refuse. */
export async function pickPhoto(): Promise<Pick> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 0.85,
      // JPEG, since the server reads no HEIC.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return assets?.[0] ? { outcome: 'picked', uri: assets[0].uri } : { outcome: 'cancelled' };
  } catch (error) {
    if (/permission/i.test(String(error))) return { outcome: 'denied' };
    throw error;
  }
}

export async function uploadPhoto(uri: string): Promise<string> {
  return (await upload(photoRoutes.upload, { name: 'photo', uri })).url;
}
