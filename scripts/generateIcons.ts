// Renders the PNG files of assets/images from the SVG files of assets/images/source.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './chromium';

interface Icon {
  name: string;
  sizePx: number;
  /** Width of the logo as a fraction of the image. */
  logoScale: number;
  color: string;
  starColor?: string;
  hasSky?: boolean;
}

// Android masks adaptive and splash icons to a circle of 61% and 67% of their width.
const ICONS: Icon[] = [
  { name: 'icon', sizePx: 1024, logoScale: 0.68, color: '#DDB05C', starColor: '#FFF3D0', hasSky: true },
  { name: 'adaptive-icon', sizePx: 1024, logoScale: 0.5, color: '#DDB05C', starColor: '#FFF3D0' },
  { name: 'monochrome-icon', sizePx: 1024, logoScale: 0.5, color: '#FFFFFF' },
  { name: 'notification-icon', sizePx: 96, logoScale: 1, color: '#FFFFFF' },
  { name: 'splash-icon', sizePx: 1024, logoScale: 0.62, color: '#6B4A1C' },
];

function readSvg(name: string): string {
  return readFileSync(`assets/images/source/${name}.svg`, 'utf8');
}

function createHtml({ logoScale, color, starColor = color, hasSky }: Icon): string {
  return `
    <style>div { position: fixed; inset: 0; color: ${color}; --star-color: ${starColor} }</style>
    <div>${hasSky ? readSvg('sky') : ''}</div>
    <div style="scale: ${logoScale}">${readSvg('logo')}</div>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
    await page.setContent(createHtml(icon));
    await page.screenshot({ path: `assets/images/${icon.name}.png`, omitBackground: !icon.hasSky });
  }
  await browser.close();
}

void renderIcons();
