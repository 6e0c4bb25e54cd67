import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import type { Point } from '@/lib/geometry/rect';
import type { Draft, Rect } from '@/lib/schemas/draft';
import type { DevControls } from '../browser/services';
import type { SwitchValues } from '../stand-ins/switches';

declare const devControls: DevControls;

export interface ImageFile {
  name: string;
  buffer: Buffer;
}

/** Operates the app in a browser as a user does, for tests and benchmarks. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly url: string,
  ) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getCanvasImage(): Locator {
    return this.page.getByRole('img', { name: /^Screenshot with/ });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).first().click();
  }

  async selectOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async toggleSwitch(name: string): Promise<void> {
    await this.page.getByRole('switch', { name }).click();
  }

  /** Starts, or kills and restarts, the app. Later launches keep `switches`. */
  async launchApp(
    switches: Partial<SwitchValues> = {},
    route = '/',
  ): Promise<void> {
    await this.page.addInitScript((changes) => {
      const stored = JSON.parse(localStorage.getItem('dev-switches') ?? '{}');
      localStorage.setItem(
        'dev-switches',
        JSON.stringify({ ...stored, ...changes }),
      );
    }, switches);
    await this.page.goto(this.url + route);
    await this.page.getByRole('heading').first().waitFor();
  }

  setSwitches(switches: Partial<SwitchValues>): Promise<void> {
    return this.page.evaluate(
      (changes) => devControls.switches.setState(changes),
      switches,
    );
  }

  simulateAbsence(durationMs: number): Promise<void> {
    return this.page.evaluate(
      (ms) => devControls.simulateAbsence(ms),
      durationMs,
    );
  }

  shareIntoApp(files: ImageFile[]): Promise<void> {
    return this.page.evaluate(
      (images) => devControls.shareImages(images),
      files.map(({ name, buffer }) => ({
        name,
        uri: `data:image/png;base64,${buffer.toString('base64')}`,
      })),
    );
  }

  async pickFiles(files: ImageFile[]): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton('Import'),
    ]);
    await chooser.setFiles(
      files.map((file) => ({ ...file, mimeType: 'image/png' })),
    );
  }

  async importIntoEditor(file: ImageFile): Promise<void> {
    await this.pickFiles([file]);
    await this.getCanvasImage().waitFor();
  }

  async importIntoCombine(files: ImageFile[]): Promise<void> {
    await this.pickFiles(files);
    await this.pressButton('Combine');
    await this.getHeading('Combine').waitFor();
  }

  /** Converts a point normalised against the shown image to page coordinates. */
  async toPagePoint({ x, y }: Point): Promise<Point> {
    const box = (await this.getCanvasImage().boundingBox())!;
    return { x: box.x + x * box.width, y: box.y + y * box.height };
  }

  async tapImage(point: Point): Promise<void> {
    const { x, y } = await this.toPagePoint(point);
    await this.page.mouse.click(x, y);
  }

  async dragOnImage(from: Point, to: Point): Promise<void> {
    const start = await this.toPagePoint(from);
    const end = await this.toPagePoint(to);
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.mouse.move(end.x, end.y, { steps: 5 });
    await this.page.mouse.up();
  }

  async drawArea({ x, y, w, h }: Rect): Promise<void> {
    await this.pressButton('+ Area');
    await this.getButton('Add in the middle').hover();
    await this.dragOnImage({ x, y }, { x: x + w, y: y + h });
    await this.getButton('Add in the middle').waitFor({ state: 'hidden' });
  }

  /** Presses a button of the Export screen, and returns the file that it gives. */
  async downloadFile(buttonName = 'Save as new image'): Promise<ImageFile> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton(buttonName),
    ]);
    return {
      name: download.suggestedFilename(),
      buffer: await readFile(await download.path()),
    };
  }

  async exportFile(): Promise<ImageFile> {
    await this.pressButton('Export');
    return this.downloadFile();
  }

  readStoredDrafts(): Promise<Draft[]> {
    return this.page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith('draft:'))
        .map(([, json]) => JSON.parse(json).data),
    );
  }
}
