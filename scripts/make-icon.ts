// Draws the app's icon, a letter that speaks: `npx tsx scripts/make-icon.ts`. The results are committed.
import { join } from 'node:path';
import sharp from 'sharp';

const GREEN = '#0A5751';

const MARK = `
  <g transform="rotate(-7 45 48)">
    <rect x="22" y="19" width="45" height="58" rx="5.5" fill="#FAF6EF"/>
    <path d="M30.5 31h14M30.5 40h28M30.5 49h14M30.5 58h9" stroke="${GREEN}" stroke-width="3.2" stroke-linecap="round"/>
  </g>
  <path d="M58 48h15a10 10 0 0 1 10 10v8a10 10 0 0 1-10 10h-9l-10 8v-8.8a10 10 0 0 1-6-9.2v-8a10 10 0 0 1 10-10z"
    fill="#F3CB7A" stroke="${GREEN}" stroke-width="2.5" stroke-linejoin="round"/>
  <path d="M57 58.5h17M57 66h10" stroke="${GREEN}" stroke-width="3.2" stroke-linecap="round"/>`;

function draw(name: string, viewBox: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${MARK}</svg>`;
  return { image: sharp(Buffer.from(svg)), path: join(import.meta.dirname, '../app/assets', name) };
}

const icon = draw('icon.png', '0 0 100 100');
await icon.image.flatten({ background: GREEN }).toFile(icon.path);

// Android crops an adaptive icon to its middle two thirds.
const foreground = draw('icon-foreground.png', '-28 -28 156 156');
await foreground.image.toFile(foreground.path);
