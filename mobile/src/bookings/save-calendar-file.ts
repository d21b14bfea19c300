import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function saveCalendarFile({ filename, ics }: { filename: string; ics: string }): Promise<void> {
  const file = new File(Paths.cache, filename);
  file.write(ics);
  await shareAsync(file.uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
}
