import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileToSave } from './types';

const APPLE_TYPES = {
  'text/calendar': 'com.apple.ical.ics',
  'text/csv': 'public.comma-separated-values-text',
  'image/svg+xml': 'public.svg-image',
};

/** Opens the phone's share sheet, from which the file can be saved, sent or opened. */
export async function saveFile({ name, type, content }: FileToSave): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  await shareAsync(file.uri, { mimeType: type, UTI: APPLE_TYPES[type] });
}
