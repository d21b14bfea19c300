import { photoRoutes } from '@sports-complex/contract';
import {
  UIImagePickerPreferredAssetRepresentationMode,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { upload } from '@/api';

export type Pick = { outcome: 'picked'; uri: string } | { outcome: 'cancelled' | 'denied' };

export async function pickPhoto(): Promise<Pick> {
  // A browser asks nothing, and opens its file dialog only in the same turn as the tap.
  if (Platform.OS !== 'web' && !(await requestMediaLibraryPermissionsAsync()).granted)
    return { outcome: 'denied' };
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 0.85,
    // JPEG, since the server reads no HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0] ? { outcome: 'picked', uri: assets[0].uri } : { outcome: 'cancelled' };
}

export async function uploadPhoto(uri: string): Promise<string> {
  return (await upload(photoRoutes.upload, { name: 'photo', uri })).url;
}
