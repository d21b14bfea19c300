import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The address of every signed-in screen of a checkout, such as `/events/[id]`. */
export function screensOf(root = fileURLToPath(new URL('..', import.meta.url))): string[] {
  return readdirSync(join(root, 'mobile/app/(app)'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
    .map((file) => `/${file}`.replace('/(tabs)', '').replace(/(\/index)?\.tsx$/, '') || '/');
}
