import { encode } from 'uqr';
import { colors, fonts } from '@/theme';

export const HOW_PHONES_REACH_IT =
  'Put the server behind an HTTPS address of your own, and start it with PUBLIC_URL set to that address.';

/** A4, in millimetres. */
export const PAGE = { width: 210, height: 297 };
const CODE = { size: 130, top: 92 };
const LINE_WIDTH = 180;
/** About how wide a letter is, for its size. */
const LETTER_WIDTH = 0.62;

function escapeXml(text: string): string {
  return text.replace(/[<>&]/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

type Type = { y: number; size: number; font: string; color?: string };

function centred(text: string, { y, size, font, color = colors.ink }: Type): string {
  const fitting = Math.min(size, LINE_WIDTH / (text.length * LETTER_WIDTH)).toFixed(1);
  return `<text x="${PAGE.width / 2}" y="${y}" text-anchor="middle" font-family="${font}, sans-serif" font-size="${fitting}" fill="${color}">${escapeXml(text)}</text>`;
}

function qrCode(address: string): string {
  const { data, size } = encode(address, { ecc: 'M', border: 0 });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  const place = `translate(${(PAGE.width - CODE.size) / 2} ${CODE.top}) scale(${CODE.size / size})`;
  return `<path transform="${place}" fill="${colors.chrome}" d="${squares.join('')}"/>`;
}

/** One drawing serves the screen, the printer and the shared file. */
export function drawPoster(name: string, address: string): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${PAGE.width} ${PAGE.height}" width="100%" height="100%">`,
    `<rect width="${PAGE.width}" height="${PAGE.height}" fill="${colors.white}"/>`,
    centred(name, { y: 42, size: 22, font: fonts.brand, color: colors.primary }),
    centred('Book a court from your phone', { y: 68, size: 11, font: fonts['body-bold'] }),
    qrCode(address),
    `<rect x="90" y="244" width="30" height="1.5" rx="0.75" fill="${colors.gold}"/>`,
    centred('Scan the code with your camera, or open', {
      y: 259,
      size: 6,
      font: fonts.body,
      color: colors.muted,
    }),
    centred(address.replace(/^https:\/\//, ''), {
      y: 272,
      size: 9,
      font: fonts['body-bold'],
      color: colors.primary,
    }),
    '</svg>',
  ].join('');
}
