import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import { writeBrowserAssets } from '../scripts/browserAssets';
import { getChromiumOptions } from '../scripts/chromium';
import { ROOT_DIRECTORY } from '../scripts/paths';
import { serveDirectory } from '../scripts/staticServer';

/** The URL at which a tool page can fetch the local file at `filePath`. */
export function getInputUrl(filePath: string): string {
  return `/input?path=${encodeURIComponent(path.resolve(filePath))}`;
}

async function bundlePage(
  modulePath: string,
  outputDirectory: string,
): Promise<void> {
  await writeFile(
    path.join(outputDirectory, 'index.html'),
    '<meta charset="utf-8"><script src="/page.js"></script>',
  );
  await build({
    stdin: {
      // Skia binds to CanvasKit when first imported, so CanvasKit loads first.
      contents: `
        import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
        globalThis.toolModule = LoadSkiaWeb({ locateFile: (name) => '/' + name })
          .then(() => import(${JSON.stringify(modulePath)}));`,
      resolveDir: ROOT_DIRECTORY,
    },
    outfile: path.join(outputDirectory, 'page.js'),
    bundle: true,
    logLevel: 'error',
    // The libraries' own web builds, resolved as Expo resolves them.
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
    external: [
      'fs',
      'path',
      'react-native-reanimated',
      'react-native-web/Libraries/*',
    ],
    define: { __DEV__: 'false', global: 'globalThis' },
    banner: { js: 'var process = { env: { EXPO_OS: "web" } };' },
    loader: { '.js': 'jsx', '.ttf': 'binary' },
  });
}

/**
 * Loads the module at `modulePath` in headless Chromium, and calls `action`
 * with a proxy for its exported async functions.
 */
export async function runInToolPage<PageModule extends object>(
  modulePath: string,
  action: (pageModule: PageModule) => Promise<void>,
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'blotshot-'));
  await Promise.all([
    writeBrowserAssets(directory),
    bundlePage(modulePath, directory),
  ]);
  const browser = await chromium.launch(getChromiumOptions());
  const server = await serveDirectory(directory);
  try {
    const page = await browser.newPage();
    await page.route(/\/input\?/, (route) =>
      readFile(new URL(route.request().url()).searchParams.get('path')!).then(
        (body) => route.fulfill({ body }),
        () => route.abort(),
      ),
    );
    await page.goto(server.url);
    const handle = await page.evaluateHandle<
      Record<string, (...args: unknown[]) => unknown>
    >('globalThis.toolModule');
    const createRemoteFunction =
      (_target: PageModule, name: string) =>
      (...args: unknown[]) =>
        handle.evaluate((exports, call) => exports[call.name](...call.args), {
          name,
          args,
        });
    await action(new Proxy({} as PageModule, { get: createRemoteFunction }));
  } finally {
    await browser.close();
    server.close();
    await rm(directory, { recursive: true });
  }
}
