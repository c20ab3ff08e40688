// Draws the app's icon, splash mark, logo and favicon. Run it after changing the drawing.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const NAVY = '#003F75';
const GOLD = '#F2B91D';

// A wall boiler with its flue, its pipes and a flame, on a grid of 100.
const BOILER = `
  <g fill="#fff">
    <rect x="43" y="12" width="14" height="9" rx="1.5"/>
    <rect x="26" y="19" width="48" height="58" rx="7"/>
    <rect x="35" y="74" width="6" height="14" rx="3"/>
    <rect x="47" y="74" width="6" height="11" rx="3"/>
    <rect x="59" y="74" width="6" height="14" rx="3"/>
  </g>
  <rect x="30.5" y="23.5" width="39" height="39" rx="3.5" fill="${NAVY}"/>
  <path fill="${GOLD}" d="M51 27.5c1 7 10.5 11 10.5 20a11.5 11.5 0 0 1-23 0c0-4 1.8-7 4.5-9.5
    .2 2.5 1.2 4 2.7 4.7-.7-6 .8-11.5 5.3-15.200z"/>
  <path fill="#fff" d="M50.3 46c2.5 2.5 4.5 4.5 4.5 7.500a4.8 4.8 0 0 1-9.6 0c0-3 3.3-4.5 5.1-7.500z"/>
  <g fill="${NAVY}">
    <circle cx="36" cy="69.5" r="2.8"/>
    <rect x="46" y="68" width="20" height="3" rx="1.5"/>
  </g>`;

const picture = ({ size, scale, cornerRadius }) => `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">
    ${cornerRadius === undefined ? '' : `<rect width="100" height="100" rx="${cornerRadius}" fill="${NAVY}"/>`}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${BOILER}</g>
  </svg>`;

const PICTURES = {
  'icon.png': { size: 1024, scale: 0.9, cornerRadius: 0 },
  // Android crops an adaptive icon and the splash to a circle of two thirds of their width.
  'mark.png': { size: 1024, scale: 0.66 },
  'logo.png': { size: 288, scale: 0.95, cornerRadius: 22 },
  'favicon.png': { size: 96, scale: 1.15, cornerRadius: 18 },
};

for (const [name, options] of Object.entries(PICTURES)) {
  await sharp(Buffer.from(picture(options)))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url)));
}
