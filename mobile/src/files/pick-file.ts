import { getDocumentAsync } from 'expo-document-picker';

/** Null if the member picks none. Any type is offered, since devices disagree on what a CSV file is. */
export async function pickFile(): Promise<{ name: string; uri: string; size?: number } | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0] ?? null;
}
