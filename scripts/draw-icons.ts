// Draws the PNG files in app/assets. After changing the mark, run: npx tsx scripts/draw-icons.ts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

/** A briefcase with a heartbeat cut through it, centered in a square of 1024. */
const mark = (scale: number) => `
  <mask id="pulse">
    <rect width="1024" height="1024" fill="white"/>
    <path d="M190 572h190l58-118 104 216 62-98h230" fill="none" stroke="black"
      stroke-width="44" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <rect x="212" y="344" width="600" height="430" rx="84" fill="white" mask="url(#pulse)"/>
    <path d="M404 350v-32a48 48 0 0 1 48-48h120a48 48 0 0 1 48 48v32" fill="none" stroke="white"
      stroke-width="44"/>
  </g>`;

const ground = `
  <linearGradient id="blue" x2="1" y2="1">
    <stop stop-color="#2F7FE6"/><stop offset="1" stop-color="#1B3F6B"/>
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#blue)"/>`;

const draw = (body: string) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${body}</svg>`),
  );
const asset = (name: string) => fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url));

// The App Store refuses an icon with an alpha channel.
await draw(ground + mark(1))
  .removeAlpha()
  .toFile(asset('icon.png'));
// Android may crop an adaptive icon to its middle two thirds.
await draw(mark(0.78)).toFile(asset('mark.png'));
// Android draws a notification's icon whole, at 24 dp with 1 dp of margin.
await draw(mark(1.56)).resize(96).toFile(asset('notification.png'));
