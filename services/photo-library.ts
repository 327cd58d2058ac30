import * as ImagePicker from 'expo-image-picker';
import type { LocalImage } from '@/utils/local-image';

export async function pickLibraryImage(): Promise<LocalImage | 'cancelled' | 'denied'> {
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) return 'denied';
  const { assets } = await ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0] ?? 'cancelled';
}

/** Returns the image that was picked while Android had destroyed the app's activity. */
export async function getPendingLibraryImage(): Promise<LocalImage | undefined> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? result.assets?.[0] : undefined;
}
