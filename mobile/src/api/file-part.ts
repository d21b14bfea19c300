import { File, Paths } from 'expo-file-system';
import type { FileToSend } from './file-to-send';

function addressOf(file: FileToSend): string {
  if ('uri' in file) return file.uri;
  const written = new File(Paths.cache, file.name);
  written.write(file.text);
  return written.uri;
}

/** React Native's FormData streams a file from its address. The server tells its type from its bytes. */
export async function filePart(file: FileToSend): Promise<Blob> {
  return { uri: addressOf(file), name: file.name, type: 'application/octet-stream' } as unknown as Blob;
}
