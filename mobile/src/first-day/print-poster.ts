import { saveFile } from '@/files';

export const PRINT_LABEL = 'Send it to print';

/** A phone hands the drawing to its share sheet. */
export function printPoster(svg: string): Promise<void> {
  return saveFile({ name: 'poster.svg', type: 'image/svg+xml', content: svg });
}
