import { MINUTE } from '@sports-complex/contract';
import type { FileToSave } from './types';

export async function saveFile({ name, type, content }: FileToSave): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: `${type};charset=utf-8` }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
