import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const NOT_SOURCE = /^(node_modules|dist|ios|android|\..*|expo-env\.d\.ts|.*\.test\.tsx?|.*\.bin)$/;

export function filesUnder(folder: string, skipped?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped?.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesUnder(join(folder, entry.name), skipped) : join(folder, entry.name),
    );
}

function hashOf(sources: string[]): string {
  const hash = createHash('sha256');
  const files = [
    'package-lock.json',
    ...sources.flatMap((path) => (statSync(path).isFile() ? path : filesUnder(path, NOT_SOURCE))),
  ];
  for (const file of files.sort()) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Runs `make` unless `output` was already made from these files and folders as they now are. */
export async function whenChanged(sources: string[], output: string, make: () => unknown): Promise<void> {
  const stamp = `dist/${basename(output)}.hash`;
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === hashOf(sources)) return;
  await make();
  mkdirSync('dist', { recursive: true });
  writeFileSync(stamp, hashOf(sources));
}
