import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const ICON_SIZE = 1024;
const RIPPLES = [
  { x: 432, y: 634, width: 160, opacity: 1 },
  { x: 352, y: 692, width: 216, opacity: 0.85 },
  { x: 596, y: 692, width: 76, opacity: 0.85 },
  { x: 284, y: 750, width: 92, opacity: 0.62 },
  { x: 404, y: 750, width: 336, opacity: 0.62 },
  { x: 236, y: 808, width: 356, opacity: 0.4 },
  { x: 620, y: 808, width: 168, opacity: 0.4 },
];

const BACKGROUND = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#050A1A"/><stop offset=".58" stop-color="#22396A"/>
    <stop offset=".58" stop-color="#0E1B3D"/><stop offset="1" stop-color="#070C12"/>
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#sky)"/>`;

const GLOW = `
  <radialGradient id="glow">
    <stop offset=".45" stop-color="#E9EEF5" stop-opacity=".3"/><stop offset="1" stop-color="#E9EEF5" stop-opacity="0"/>
  </radialGradient>
  <circle cx="512" cy="352" r="330" fill="url(#glow)"/>`;

const CRATERS = `
  <g fill="#A9B7CB" opacity=".42">
    <circle cx="452" cy="286" r="44"/><circle cx="580" cy="352" r="30"/><circle cx="474" cy="432" r="24"/>
  </g>`;

/** Draws the Moonwake mark, a moon above its ripples. */
function drawMark(scale: number, isMonochrome = false): string {
  const ripples = RIPPLES.map(
    ({ x, y, width, opacity }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="28" rx="14" fill="${isMonochrome ? '#E9EEF5' : '#2BBDFF'}" opacity="${opacity}"/>`,
  );
  const moon = '<circle cx="512" cy="352" r="184" fill="#E9EEF5"/>';
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    ${isMonochrome ? moon : GLOW + moon + CRATERS}${ripples.join('')}
  </g>`;
}

// Android masks an adaptive icon to its central two thirds.
const IMAGES = {
  icon: BACKGROUND + drawMark(1),
  splash: drawMark(0.8),
  'adaptive-background': BACKGROUND.replaceAll('.58', '.55'),
  'adaptive-foreground': drawMark(0.64),
  'adaptive-monochrome': drawMark(0.64, true),
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [name, content] of Object.entries(IMAGES)) {
    await page.setContent(
      `<svg viewBox="0 0 1024 1024" style="position:fixed;inset:0">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
