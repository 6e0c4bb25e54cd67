import path from 'node:path';
import { chromium } from '@playwright/test';
import { colors } from '@/theme/tokens';
import { getChromiumOptions } from './chromium';
import { ROOT_DIRECTORY } from './paths';

interface IconVariant {
  fileName: string;
  size: number;
  /** The artwork's side as a fraction of `size`. */
  scale: number;
  artwork: string;
  background?: string;
}

const ARTWORK_SIDE = 800;

// Each line is one convex lobe and the concave arc that joins it to the next.
const BLOT_OUTLINE = `M-224.1 -165.2
  A108 108 0 0 1 -55.7 -278.1 A50 50 0 0 0 11.1 -285.4
  A40 40 0 0 1 80.7 -263.4 A40 40 0 0 0 159.2 -260.8
  A66 66 0 1 1 256.9 -191.6 A62 62 0 0 0 264 -80.5
  A104 104 0 0 1 271.5 108.4 A52 52 0 0 0 252.6 184.7
  A54 54 0 0 1 165.6 248.7 A44 44 0 0 0 88.6 262.5
  A84 84 0 0 1 -74.1 254.4 A62 62 0 0 0 -193.9 247.6
  A56 56 0 1 1 -275.6 182.2 A40 40 0 0 0 -282.1 110.2
  A58 58 0 0 1 -288.6 4.1 A40 40 0 0 0 -276.5 -57.5
  A36 36 0 0 1 -255.7 -116.4 A40 40 0 0 0 -224.1 -165.2 Z`;

const BARS = [
  { x: -156, y: -126, width: 196, isRedacted: true },
  { x: 66, y: -126, width: 90, isRedacted: false },
  { x: -156, y: -33, width: 312, isRedacted: true },
  { x: -156, y: 60, width: 76, isRedacted: false },
  { x: -54, y: 60, width: 160, isRedacted: true },
];

function drawBlot(fill: string): string {
  return `<g fill="${fill}">
    <path d="${BLOT_OUTLINE}"/>
    <circle cx="58" cy="-358" r="24"/>
    <circle cx="-348" cy="-118" r="19"/>
    <circle cx="138" cy="338" r="21"/>
  </g>`;
}

function drawBars(redactionColor: string, textColor: string): string {
  return BARS.map(({ x, y, width, isRedacted }) =>
    isRedacted
      ? `<rect x="${x}" y="${y}" width="${width}" height="66" rx="10" fill="${redactionColor}"/>`
      : `<rect x="${x}" y="${y + 18}" width="${width}" height="30" rx="15" fill="${textColor}"/>`,
  ).join('');
}

function drawFrameCorners(stroke: string): string {
  const corners = [0, 90, 180, 270].map(
    (degrees) =>
      `<path d="M-380 -270v-40a70 70 0 0 1 70 -70h40" transform="rotate(${degrees})"/>`,
  );
  return `<g fill="none" stroke="${stroke}" stroke-width="36" stroke-linecap="round">${corners.join('')}</g>`;
}

const COLOR_ARTWORK = `
  <linearGradient id="ink" gradientUnits="userSpaceOnUse" x1="-200" y1="-280" x2="280" y2="320">
    <stop offset="0.3" stop-color="${colors.tone.action}"/>
    <stop offset="1" stop-color="${colors.tone.pro}"/>
  </linearGradient>
  ${drawFrameCorners(colors.ink.primary)}
  ${drawBlot('url(#ink)')}
  ${drawBars(colors.surface.page, colors.ink.primary)}`;

const MONOCHROME_ARTWORK = `
  <mask id="cutouts">${drawBlot('white')}${drawBars('black', 'black')}</mask>
  ${drawFrameCorners('white')}
  <g mask="url(#cutouts)">${drawBlot('white')}</g>`;

// Android launchers may keep only a 66 dp circle of a 108 dp layer.
const ADAPTIVE_SCALE = 0.45;

const VARIANTS: IconVariant[] = [
  {
    fileName: 'icon.png',
    size: 1024,
    scale: 0.72,
    artwork: COLOR_ARTWORK,
    background: colors.surface.page,
  },
  {
    fileName: 'adaptive-icon.png',
    size: 1024,
    scale: ADAPTIVE_SCALE,
    artwork: COLOR_ARTWORK,
  },
  {
    fileName: 'monochrome-icon.png',
    size: 1024,
    scale: ADAPTIVE_SCALE,
    artwork: MONOCHROME_ARTWORK,
  },
  {
    fileName: 'splash-icon.png',
    size: 1024,
    scale: 0.72,
    artwork: COLOR_ARTWORK,
  },
  {
    fileName: 'favicon.png',
    size: 256,
    scale: 0.86,
    artwork: COLOR_ARTWORK,
    background: colors.surface.page,
  },
];

function buildPage({
  scale,
  artwork,
  background = 'none',
}: IconVariant): string {
  const side = ARTWORK_SIDE / scale;
  const viewBox = [-side / 2, -side / 2, side, side].join(' ');
  return `<body style="margin: 0; background: ${background}">
    <svg viewBox="${viewBox}" style="display: block">${artwork}</svg>
  </body>`;
}

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage();
    for (const variant of VARIANTS) {
      await page.setViewportSize({ width: variant.size, height: variant.size });
      await page.setContent(buildPage(variant));
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'assets', variant.fileName),
        omitBackground: !variant.background,
      });
    }
  } finally {
    await browser.close();
  }
}

void buildIcons();
