import { useFonts } from 'expo-font';
import { FONT_FILES } from './font-files';

/** True once text can be drawn. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
