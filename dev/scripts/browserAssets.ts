import { cp } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

/** Served path -> path in node_modules. */
const PACKAGE_FILES: Record<string, string> = {
  'canvaskit.wasm': 'canvaskit-wasm/bin/full/canvaskit.wasm',
};

/** Writes the files that the browser services load, so that none needs a CDN. */
export async function writeBrowserAssets(
  outputDirectory: string,
): Promise<void> {
  for (const [servedPath, packagePath] of Object.entries(PACKAGE_FILES)) {
    await cp(
      path.join(ROOT_DIRECTORY, 'node_modules', packagePath),
      path.join(outputDirectory, servedPath),
    );
  }
}
