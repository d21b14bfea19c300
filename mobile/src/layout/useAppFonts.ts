import { OpenSans_400Regular } from '@expo-google-fonts/open-sans/400Regular';
import { OpenSans_600SemiBold } from '@expo-google-fonts/open-sans/600SemiBold';
import { OpenSans_700Bold } from '@expo-google-fonts/open-sans/700Bold';
import { Pacifico_400Regular } from '@expo-google-fonts/pacifico/400Regular';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { fonts } from '@/theme';

export const FONT_FILES = {
  [fonts.body]: OpenSans_400Regular,
  [fonts['body-semibold']]: OpenSans_600SemiBold,
  [fonts['body-bold']]: OpenSans_700Bold,
  [fonts.display]: PlayfairDisplay_700Bold,
  [fonts.brand]: Pacifico_400Regular,
  ...Ionicons.font,
};

/** True once text can be drawn. A browser swaps fonts in as they arrive, so it need not wait. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null || Platform.OS === 'web';
}
