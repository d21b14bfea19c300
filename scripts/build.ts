import { exec } from 'node:child_process';
import { hash } from 'node:crypto';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { brotliCompress, gzipSync } from 'node:zlib';
import { bundleServer } from './bundle-server';
import { type WebFonts, writeWebFonts } from './fonts';
import { filesUnder, whenChanged } from './when-changed';

const WEB_BUILD = 'dist/web';
const WEB_SOURCES = ['mobile', 'contract/src', 'scripts'];
const SCRIPTS = '/_expo/static/js/web';
const COMPRESSIBLE = /\.(js|css|html|json|ico)$/;

async function bundleApp(): Promise<void> {
  // For a profiler, which can then name the app's functions.
  const maps = process.argv.includes('--source-maps') ? '--source-maps' : '';
  await promisify(exec)(`npx expo export --platform web --output-dir ../${WEB_BUILD} ${maps}`, {
    cwd: 'mobile',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }).catch(({ stdout, stderr }) => {
    console.error(`${stdout}${stderr}\nThe app could not be built.`);
    process.exit(1);
  });
}

function rewrite(file: string, change: (text: string) => string): string {
  const text = change(readFileSync(`${WEB_BUILD}/${file}`, 'utf8'));
  writeFileSync(`${WEB_BUILD}/${file}`, text);
  return text;
}

/** Gives the page its fonts, and tells it and the service worker which release they are. */
function stampRelease(fonts: WebFonts): void {
  const id = hash('md5', Buffer.concat(filesUnder(WEB_BUILD).map((file) => readFileSync(file)))).slice(0, 12);
  const page = rewrite('index.html', (html) =>
    html
      .replace('data-release=""', `data-release="${id}"`)
      .replace('</head>', `<style>${fonts.css}</style></head>`)
      // A script's own hash leaves out the names of the later scripts that it fetches.
      .replaceAll('.js"', `.js?${id}"`),
  );
  const files = [
    ...new Set(page.match(/\/_expo\/[^"]+/g)),
    ...readdirSync(`${WEB_BUILD}${SCRIPTS}`).flatMap((name) =>
      /^member-.*\.js$/.test(name) ? `${SCRIPTS}/${name}` : [],
    ),
    ...fonts.common,
  ];
  rewrite('service-worker.js', (code) =>
    code.replace(/(?<=const RELEASE = ).*(?=;)/, JSON.stringify({ id, files })),
  );
}

async function precompress(file: string): Promise<void> {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes));
}

async function buildWebApp(): Promise<void> {
  console.log('Building the app. This takes a minute or two, once.');
  console.log('  1/3 Screens');
  await bundleApp();
  console.log('  2/3 Fonts');
  stampRelease(await writeWebFonts(WEB_BUILD));
  console.log('  3/3 Compressing');
  await Promise.all(
    filesUnder(WEB_BUILD)
      .filter((name) => COMPRESSIBLE.test(name))
      .map(precompress),
  );
}

await bundleServer('dist/server');
if (!process.argv.includes('--server-only')) await whenChanged(WEB_SOURCES, WEB_BUILD, buildWebApp);
