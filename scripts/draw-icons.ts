import sharp from 'sharp';
import tokens from '../mobile/src/theme/tokens.json';

const { colors } = tokens;

/** A ball over a court's lines, inside the circle that Android and browsers may crop an icon to. */
const MARK = `
  <g fill="none" stroke="${colors.white}" stroke-width="20" stroke-linejoin="round" stroke-linecap="round">
    <path d="M372 500H652L742 712H282Z M330 598H694 M512 500V712"/>
  </g>
  <circle cx="512" cy="356" r="104" fill="${colors.gold}"/>
  <path d="M440 281Q512 356 440 431 M584 281Q512 356 584 431" fill="none" stroke="${colors.primary}" stroke-width="14"/>`;

const ICON = `<rect width="1024" height="1024" fill="${colors.primary}"/>
  <g transform="translate(512 512) scale(1.25) translate(-512 -492)">${MARK}</g>`;

/** Android draws a notification's icon from its outline alone. */
const OUTLINE = `<g transform="translate(512 512) scale(1.9) translate(-512 -487)">
  ${MARK.replace(/#\w{6}/g, colors.white)}</g>`;

const FILES = [
  { path: 'mobile/assets/notification.png', drawing: OUTLINE, size: 96 },
  { path: 'mobile/assets/icon.png', drawing: ICON, size: 1024 },
  { path: 'mobile/assets/mark.png', drawing: MARK, size: 1024 },
  { path: 'mobile/public/icon-192.png', drawing: ICON, size: 192 },
  { path: 'mobile/public/icon-512.png', drawing: ICON, size: 512 },
];

for (const { path, drawing, size } of FILES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).resize(size).png({ palette: true }).toFile(path);
}
