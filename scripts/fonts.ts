import { hash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import subsetFont from 'subset-font';
import tokens from '../mobile/src/theme/tokens.json';
import { filesUnder } from './when-changed';

type Ranges = [first: number, last: number][];
/** The style sheet, and the files in it that every complex needs. */
export type WebFonts = { css: string; common: string[] };

/** Western letters and punctuation, and the signs of currencies. */
const COMMON: Ranges = [
  [0x20, 0xff],
  [0x2000, 0x206f],
  [0x20a0, 0x20cf],
  [0x2212, 0x2212],
];
/** Other Latin letters, Greek, Cyrillic and Hebrew, which a browser fetches only when it has one to draw. */
const FURTHER: Ranges = [
  [0x100, 0x5ff],
  [0x1e00, 0x1fff],
];

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const inApp = createRequire(resolve('mobile/package.json'));

/** `OpenSans_700Bold` is in `@expo-google-fonts/open-sans/700Bold`. */
function fileOf(family: string): string {
  const folder = family.replace(/^[^_]+/, (name) => name.replace(/\B[A-Z]/g, '-$&').toLowerCase());
  return `@expo-google-fonts/${folder.replace('_', '/')}/${family}.ttf`;
}

/** Every icon whose name is quoted in the app's source. */
function iconsInUse(): [name: string, code: number][] {
  const glyphs: Record<string, number> = inApp(`${ICONS}/glyphmaps/Ionicons.json`);
  const sources = filesUnder('mobile/src', /\.test\./).map((file) => readFileSync(file, 'utf8'));
  const quoted = new Set(sources.flatMap((source) => source.match(/(?<=['"])[a-z-]+(?=['"])/g) ?? []));
  return Object.entries(glyphs).filter(([name]) => quoted.has(name));
}

function charactersIn(ranges: Ranges): string {
  return ranges
    .flatMap(([first, last]) =>
      Array.from({ length: last - first + 1 }, (_, step) => String.fromCodePoint(first + step)),
    )
    .join('');
}

/** Cuts the phones' fonts down for the web build. */
export async function writeWebFonts(webBuild: string): Promise<WebFonts> {
  const icons = iconsInUse();
  const wanted = [
    {
      family: 'ionicons',
      file: `${ICONS}/Fonts/Ionicons.ttf`,
      ranges: icons.map(([, code]): Ranges[0] => [code, code]),
      display: 'block',
    },
    ...Object.values(tokens.fonts).flatMap((family) =>
      [COMMON, FURTHER].map((ranges) => ({ family, file: fileOf(family), ranges, display: 'swap' })),
    ),
  ];
  mkdirSync(`${webBuild}/assets/fonts`, { recursive: true });
  const rules = icons.map(([name, code]) => `[data-icon=${name}]::before{content:"\\${code.toString(16)}"}`);
  const common: string[] = [];
  for (const { family, file, ranges, display } of wanted) {
    const bytes = await subsetFont(readFileSync(inApp.resolve(file)), charactersIn(ranges), {
      targetFormat: 'woff2',
      noHinting: true,
      // Only the joined-up script needs its letters' other forms.
      noLayoutClosure: family !== tokens.fonts.brand,
    });
    const url = `/assets/fonts/${family}.${hash('md5', bytes)}.woff2`;
    writeFileSync(`${webBuild}${url}`, bytes);
    const covered = ranges.map((range) => `U+${range.map((code) => code.toString(16)).join('-')}`);
    rules.push(
      `@font-face{font-family:${family};src:url(${url});font-display:${display};unicode-range:${covered}}`,
    );
    if (ranges !== FURTHER) common.push(url);
  }
  return { css: rules.join(''), common };
}
