import { OpenSans_400Regular } from '@expo-google-fonts/open-sans/400Regular';
import { OpenSans_600SemiBold } from '@expo-google-fonts/open-sans/600SemiBold';
import { OpenSans_700Bold } from '@expo-google-fonts/open-sans/700Bold';
import { Pacifico_400Regular } from '@expo-google-fonts/pacifico/400Regular';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from '@/theme';

export const FONT_FILES = {
  [fonts.body]: OpenSans_400Regular,
  [fonts['body-semibold']]: OpenSans_600SemiBold,
  [fonts['body-bold']]: OpenSans_700Bold,
  [fonts.display]: PlayfairDisplay_700Bold,
  [fonts.brand]: Pacifico_400Regular,
  ...Ionicons.font,
};
