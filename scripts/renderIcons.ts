/** Renders every committed icon PNG from assets/icon/. Run `npx tsx scripts/renderIcons.ts`. */
import { readFileSync } from 'node:fs';
import { chromium, type Page } from '@playwright/test';
import { LAUNCH_SCREEN } from '../src/theme/launchScreen';
import { findChromium } from './findChromium';

interface IconImage {
  sourcePath: string;
  outputPath: string;
  sizePx: number;
  /** CSS declarations for the SVG element, which fills the image by default. */
  style: string;
}

const APP_ICON_PATH = 'assets/icon/app-icon.svg';
const OUTLINE_PATH = 'assets/icon/bell-outline.svg';
const IOS_ASSET_DIRECTORY = 'ios/Jotbell/Images.xcassets';
const IOS_SCALES = [1, 2, 3];
const ANDROID_LAUNCHER_SIZES_PX = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const IMAGES: IconImage[] = [
  {
    sourcePath: APP_ICON_PATH,
    outputPath: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    sizePx: 1024,
    style: '',
  },
  {
    sourcePath: APP_ICON_PATH,
    outputPath: 'assets/icon/app-icon-macos.png',
    sizePx: 1024,
    style: 'width: 824px; height: 824px; border-radius: 185px; box-shadow: 0 10px 20px #0005',
  },
  ...IOS_SCALES.map((scale) => ({
    sourcePath: OUTLINE_PATH,
    outputPath: `${IOS_ASSET_DIRECTORY}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    sizePx: LAUNCH_SCREEN.iconSize * scale,
    style: `color: ${LAUNCH_SCREEN.iconColor}`,
  })),
  // Android 7 only: later versions draw the adaptive icon.
  ...Object.entries(ANDROID_LAUNCHER_SIZES_PX).map(([density, sizePx]) => ({
    sourcePath: APP_ICON_PATH,
    outputPath: `android/app/src/main/res/mipmap-${density}/ic_launcher.png`,
    sizePx,
    style: 'width: 92%; height: 92%; border-radius: 50%',
  })),
];

async function renderImage(page: Page, image: IconImage): Promise<void> {
  await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
  await page.setContent(`
    <style>
      svg { position: fixed; inset: 0; margin: auto; width: 100%; height: 100%; ${image.style} }
    </style>
    ${readFileSync(image.sourcePath, 'utf8')}
  `);
  await page.screenshot({ path: image.outputPath, omitBackground: true });
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await renderImage(page, image);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
