import type { FileToSend } from './file-to-send';

export async function filePart(file: FileToSend): Promise<Blob> {
  return new File(['uri' in file ? await (await fetch(file.uri)).blob() : file.text], file.name);
}
