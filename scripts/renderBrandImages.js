/** Renders the app icons, splash image and favicon in assets/brand from the SVG sources there. */
import { readFile, writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium.js';

const BRAND_DIRECTORY = new URL('../assets/brand/', import.meta.url);
const ACCENT_COLOR = '#A8480F';

// Android shows the central 72 dp of a 108 dp adaptive icon layer. At this scale the mark has the
// same proportions as in icon.png and stays inside the 66 dp safe circle.
const ADAPTIVE_ICON_SCALE = 72 / 108;

// Android 12 masks the splash image with a circle whose diameter is two thirds of the image width.
// At this scale the corners of the logo's tile stay inside that circle.
const SPLASH_ICON_SCALE = 0.53;

/** `size` is the output's width and height in pixels; `scale` is the SVG's fraction of `size`. */
const IMAGES = [
  { outputName: 'icon.png', sourceName: 'mark.svg', size: 1024, background: ACCENT_COLOR },
  {
    outputName: 'adaptive-icon.png',
    sourceName: 'mark.svg',
    size: 1024,
    scale: ADAPTIVE_ICON_SCALE,
  },
  {
    outputName: 'monochrome-icon.png',
    sourceName: 'mark.svg',
    size: 1024,
    scale: ADAPTIVE_ICON_SCALE,
    cssFilter: 'brightness(0) invert(1)', // Maps every colour to white and preserves alpha.
  },
  { outputName: 'splash-icon.png', sourceName: 'logo.svg', size: 1024, scale: SPLASH_ICON_SCALE },
  { outputName: 'favicon.png', sourceName: 'logo.svg', size: 48 },
];

async function renderImage(page, image) {
  const { sourceName, size, scale = 1, background = 'transparent', cssFilter = 'none' } = image;
  const svgMarkup = await readFile(new URL(sourceName, BRAND_DIRECTORY), 'utf8');

  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <!doctype html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background}; }
      svg { width: ${size * scale}px; filter: ${cssFilter}; }
    </style>
    ${svgMarkup}
  `);
  return page.screenshot({ omitBackground: background === 'transparent' });
}

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await writeFile(new URL(image.outputName, BRAND_DIRECTORY), await renderImage(page, image));
    console.log(`Wrote assets/brand/${image.outputName}`);
  }
} finally {
  await browser.close();
}
