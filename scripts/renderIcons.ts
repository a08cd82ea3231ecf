import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const assets = path.join(__dirname, '../assets');
const source = readFileSync(path.join(assets, 'mark.svg'), 'utf8');

const ground = (cornerRadius = 0) =>
  `<rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#navy)"/>`;

const scaled = (scale: number, art: string) =>
  `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${art}</g>`;

const tally = (scale: number) => scaled(scale, '<use href="#tally"/>');

const inWhite = (art: string) =>
  `<filter id="white"><feFlood flood-color="#FFFFFF"/><feComposite in2="SourceAlpha" operator="in"/></filter>
   <g filter="url(#white)">${art}</g>`;

const tile = ground(230);

// The watch, Android's launcher and Android's splash all crop to a circle, hence the smaller scales.
const images = [
  { name: 'icon', size: 1024, art: ground() + tally(1.1) },
  { name: 'watch-icon', size: 1024, art: ground() + tally(0.98) },
  { name: 'adaptive-background', size: 1024, art: ground() },
  { name: 'adaptive-foreground', size: 1024, art: tally(0.66) },
  { name: 'adaptive-monochrome', size: 1024, art: inWhite(tally(0.66)) },
  { name: 'notification', size: 96, art: inWhite(tally(1.4)) },
  { name: 'splash-light', size: 1024, art: scaled(0.6, tile + tally(1.1)) },
  { name: 'splash-dark', size: 1024, art: tally(0.9) },
  { name: 'mark', size: 192, art: tile + tally(1.1) },
  { name: 'favicon', size: 48, art: tile + tally(1.25) },
];

for (const { name, size, art } of images) {
  const svg = source.replace(/<\/defs>.*/s, `</defs>${art}</svg>`);
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: size } }).render();
  writeFileSync(path.join(assets, 'images', `${name}.png`), image.asPng());
}
