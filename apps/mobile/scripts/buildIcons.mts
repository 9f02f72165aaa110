import { GATE_ICON_PATHS, palettes } from '@headgate/theme';
import sharp from 'sharp';

const { primary, primaryHighlight, onPrimary } = palettes.light;

interface IconSpecification {
  name: string;
  sizePx: number;
  /** Width of the mark in percent of the image. */
  markSize: number;
  color?: string;
  /** Omitted for a transparent background. */
  cornerRadius?: number;
}

const icons: IconSpecification[] = [
  { name: 'icon', sizePx: 1024, markSize: 64, cornerRadius: 0 },
  { name: 'adaptive-icon', sizePx: 1024, markSize: 46 },
  { name: 'splash-icon', sizePx: 512, markSize: 64, cornerRadius: 28 },
  { name: 'notification-icon', sizePx: 96, markSize: 100, color: '#FFFFFF' },
];

for (const { name, sizePx, markSize, color = onPrimary, cornerRadius } of icons) {
  const offset = (100 - markSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">
    <linearGradient id="fill" x2="1" y2="1"><stop stop-color="${primaryHighlight}"/><stop offset="0.8" stop-color="${primary}"/></linearGradient>
    ${cornerRadius === undefined ? '' : `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#fill)"/>`}
    <path d="${GATE_ICON_PATHS.join('')}" transform="translate(${offset} ${offset}) scale(${markSize / 24})"
      fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
}
