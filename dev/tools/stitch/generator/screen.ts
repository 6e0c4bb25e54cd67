import { readFileSync } from 'node:fs';
import { faker } from '@faker-js/faker/locale/en';
import { renderContent } from './content';
import { INPUT_BAR_HEIGHT, type Scenario } from './scenario';

const STYLES = readFileSync(require.resolve('./screen.css'), 'utf8');
const FONTS = [
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf',
].map((name) => readFileSync(require.resolve(name), 'base64'));
const KEYS = [...'1234567890qwertyuiopasdfghjkl;zxcvbnm,.?']
  .map((character) => `<b>${character}</b>`)
  .join('');

function renderWallpapers(): string {
  const period = faker.number.int({ min: 60, max: 140 });
  const opacity = faker.number.float({ min: 0.2, max: 0.6 });
  return `<svg class="wallpaper" id="doodles">
      <pattern id="pattern" width="${period}" height="${period}" viewBox="0 0 60 60" patternUnits="userSpaceOnUse">
        <g fill="none" stroke="#888" opacity="${opacity}"><circle cx="14" cy="14" r="9"/><path d="M34 8l18 4-8 16zM6 40q10-12 20 4t24 6M38 34h9v8h-9z"/></g>
      </pattern><rect width="100%" height="100%" fill="url(#pattern)"/></svg>
    <svg class="wallpaper" id="photo">
      <filter id="noise"><feTurbulence baseFrequency="${2 / period}" numOctaves="3"/></filter>
      <rect width="100%" height="100%" filter="url(#noise)"/></svg>`;
}

/** The parts of the page that all shots share. `#shot` takes the rest. */
export function renderPage({ device, contentKind, traits }: Scenario): string {
  return `<style>@font-face { font-family: Screen; src: url(data:font/ttf;base64,${faker.helpers.arrayElement(FONTS)}) }${STYLES}</style>
    <body class="${traits.join(' ')}" style="zoom:${device.pixelRatio};--font-size:${faker.number.int({ min: 14, max: 18 })}px">
      ${renderWallpapers()}<aside>${renderContent('inbox')}</aside>
      <main>${renderContent(contentKind)}</main><div id="shot"></div>`;
}

/** The scroll position, bars and overlays of the shot at `index`. */
export function renderShot({ shots, traits }: Scenario, index: number): string {
  const { scrollTop, headerHeight, keyboardHeight } = shots[index];
  const hasButton =
    traits.includes('button') ||
    (traits.includes('transient-button') && Math.round(scrollTop) % 2 === 0);
  const hasPill = traits.includes('date-pill') && scrollTop > 0;
  return `<style>main { top: ${shots[0].headerHeight - scrollTop}px }</style>
    <header style="height:${headerHeight}px"><b>9:${38 + index}</b>
      <b style="font-size:${headerHeight / 5}px">Weekend plans</b>
      ${hasPill ? `<div class="pill">${8 + Math.floor(scrollTop / 500)} March</div>` : ''}</header>
    ${traits.includes('scrollbar') ? `<div class="thumb" style="top:${headerHeight + scrollTop / 8}px"></div>` : ''}
    <footer>${hasButton ? '<div class="floating">+</div>' : ''}
      <div class="row" style="height:${INPUT_BAR_HEIGHT}px"><small class="field">Message</small></div>
      <div class="keys" style="height:${keyboardHeight}px">${KEYS}</div></footer>`;
}
