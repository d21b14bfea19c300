import { readdirSync } from 'node:fs';

/** The address of every signed-in screen, such as `/events/[id]`. */
export const SCREENS = readdirSync(new URL('../mobile/app/(app)', import.meta.url), {
  recursive: true,
  encoding: 'utf8',
})
  .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
  .map((file) => `/${file}`.replace('/(tabs)', '').replace(/(\/index)?\.tsx$/, '') || '/');
