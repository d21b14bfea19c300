import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { bundleServer } from './bundle-server';

const WEB_BUILD = 'dist/web';
const WEB_STAMP = 'dist/web.hash';
const WEB_SOURCES = ['mobile', 'contract/src'];
const NOT_SOURCE = /^(node_modules|dist|ios|android|\..*|expo-env\.d\.ts|.*\.test\.tsx?)$/;
const COMPRESSIBLE = /\.(js|css|html|json|ttf|svg)$/;

function filesUnder(folder: string, skipped?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped?.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesUnder(join(folder, entry.name), skipped) : join(folder, entry.name),
    );
}

function hashOfWebSources(): string {
  const hash = createHash('sha256');
  const files = ['package-lock.json', ...WEB_SOURCES.flatMap((folder) => filesUnder(folder, NOT_SOURCE))];
  for (const file of files.sort()) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

function precompress(folder: string): void {
  for (const file of filesUnder(folder).filter((name) => COMPRESSIBLE.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

function buildWebApp(): void {
  if (existsSync(WEB_STAMP) && readFileSync(WEB_STAMP, 'utf8') === hashOfWebSources()) return;
  console.log('Building the app. This takes a minute or two, once.');
  execSync(`npx expo export --platform web --output-dir ../${WEB_BUILD}`, {
    cwd: 'mobile',
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  precompress(WEB_BUILD);
  writeFileSync(WEB_STAMP, hashOfWebSources());
}

await bundleServer('dist/server');
if (!process.argv.includes('--server-only')) buildWebApp();
