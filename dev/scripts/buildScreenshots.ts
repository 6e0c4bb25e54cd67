import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { AppDriver, type ImageFile } from '../driver/appDriver';
import { getChromiumOptions } from './chromium';
import { ROOT_DIRECTORY, WEB_BUILD_DIRECTORY } from './paths';
import { serveDirectory } from './staticServer';

const ANIMATION_WAIT_MS = 1500;

function readImageFile(name: string): ImageFile {
  return { name, buffer: readFileSync(path.join(ROOT_DIRECTORY, name)) };
}

async function captureScreens(app: AppDriver): Promise<void> {
  const captureScreen = async (name: string): Promise<void> => {
    await app.page.waitForTimeout(ANIMATION_WAIT_MS);
    await app.page.screenshot({
      path: path.join(ROOT_DIRECTORY, `docs/images/${name}.png`),
    });
  };

  await app.launchApp({ subscription: 'pro' });
  await app.importIntoEditor(readImageFile('dev/samples/chat.png'));
  await app.pressButton('Scan');
  await app.getButton('Hide all').waitFor();
  await captureScreen('editor');

  await app.pressButton('Review');
  await app.toggleSwitch('Colour by person');
  await captureScreen('review');

  for (const button of ['Hide all', 'Close', 'Export'])
    await app.pressButton(button);
  await captureScreen('export');

  await app.pressButton('Keep as draft');
  await app.importIntoCombine(
    ['1', '2'].map((name) =>
      readImageFile(`tests/fixtures/stitch/translucent-header/${name}.png`),
    ),
  );
  await app.pressButton('Join shots');
  await captureScreen('combine');
}

/** Writes the README's pictures from the web build. */
async function buildScreenshots(): Promise<void> {
  const server = await serveDirectory(WEB_BUILD_DIRECTORY);
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({
      viewport: { width: 412, height: 892 },
      deviceScaleFactor: 1.5,
    });
    await captureScreens(new AppDriver(page, server.url));
  } finally {
    await browser.close();
    server.close();
  }
}

void buildScreenshots();
