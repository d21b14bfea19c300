import { execSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { bundleServer } from './bundle-server';
import { filesUnder, whenChanged } from './when-changed';

const WEB_BUILD = 'dist/web';
const WEB_SOURCES = ['mobile', 'contract/src'];
const COMPRESSIBLE = /\.(js|css|html|json|ttf|svg)$/;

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
  console.log('Building the app. This takes a minute or two, once.');
  execSync(`npx expo export --platform web --output-dir ../${WEB_BUILD}`, {
    cwd: 'mobile',
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  precompress(WEB_BUILD);
}

await bundleServer('dist/server');
if (!process.argv.includes('--server-only')) await whenChanged(WEB_SOURCES, WEB_BUILD, buildWebApp);
