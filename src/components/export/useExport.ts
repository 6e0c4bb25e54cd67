import { useCallback, useEffect, useState } from 'react';
import { reportFailure, showToast } from '@/components/ui';
import { logFailure, type TaskOptions } from '@/lib/async/task';
import {
  type ExportFile,
  type ExportFormat,
  writeExportFiles,
} from '@/lib/drafts/exportFiles';
import { type TaskState, useTask } from '@/lib/hooks/useTask';
import type { Draft } from '@/lib/schemas/draft';
import { useAppModel, usePlan } from '@/lib/stores/context';

const NO_FILES: ExportFile[] = [];

export interface ExportSession {
  rendering: TaskState<ExportFile[]>;
  /** The image or page on show, once rendered. */
  file: ExportFile | undefined;
  pageCount: number;
  pageIndex: number;
  isDelivering: boolean;
  isSaveDenied: boolean;
  setPageIndex(pageIndex: number): void;
  retryRendering(): void;
  saveFiles(): Promise<void>;
  shareFile(): Promise<void>;
  copyFile(): Promise<void>;
  openSettings(): Promise<void>;
  dismissDenial(): void;
}

export function useExport(
  latestDraft: Draft,
  format: ExportFormat,
): ExportSession {
  const { renderer, services, analyticsStore } = useAppModel();
  const { cacheFiles } = services;
  const plan = usePlan();
  // Only a scan can change the draft here, and a scan changes no pixel.
  const [draft] = useState(latestDraft);
  const [sharedPaths] = useState(() => new Set<string>());
  const [requestedPageIndex, setPageIndex] = useState(0);
  const [isDelivering, setIsDelivering] = useState(false);
  const [isSaveDenied, setIsSaveDenied] = useState(false);

  const [rendering, retryRendering] = useTask(
    useCallback(
      (task: TaskOptions) =>
        writeExportFiles(renderer, cacheFiles, {
          draft,
          plan,
          format,
          ...task,
        }),
      [renderer, cacheFiles, draft, plan, format],
    ),
  );
  const files = rendering.status === 'done' ? rendering.result : NO_FILES;
  const pageIndex = requestedPageIndex < files.length ? requestedPageIndex : 0;
  const file = files.at(pageIndex);

  // Another app may read a shared file later, so that stays until the next launch.
  useEffect(
    () => () => {
      for (const { path } of files) {
        if (!sharedPaths.has(path))
          cacheFiles.removePath(path).catch(logFailure);
      }
    },
    [cacheFiles, files, sharedPaths],
  );

  async function deliverFiles(
    deliveredFiles: ExportFile[],
    send: (uris: string[]) => Promise<boolean>,
    failureMessage: string,
  ): Promise<void> {
    deliveredFiles.forEach(({ path }) => sharedPaths.add(path));
    setIsSaveDenied(false);
    setIsDelivering(true);
    const delivery = send(deliveredFiles.map(({ uri }) => uri)).then(
      (isDelivered) => {
        if (isDelivered) analyticsStore.getState().countEvent('exports');
      },
    );
    await reportFailure(delivery, failureMessage);
    setIsDelivering(false);
  }

  async function saveToLibrary(uris: string[]): Promise<boolean> {
    const isSaved = (await services.photoLibrary.saveImages(uris)) === 'saved';
    if (isSaved) showToast('done', 'Saved to your photos.');
    else setIsSaveDenied(true);
    return isSaved;
  }

  async function openShareSheet([uri]: string[]): Promise<boolean> {
    await services.shareSheet.shareImage(uri);
    return true;
  }

  async function copyToClipboard([uri]: string[]): Promise<boolean> {
    await services.clipboard.writeImage(uri);
    showToast('done', 'Copied to the clipboard.');
    return true;
  }

  const shownFiles = files.slice(pageIndex, pageIndex + 1);
  return {
    rendering,
    file,
    pageCount: files.length,
    pageIndex,
    isDelivering,
    isSaveDenied,
    setPageIndex,
    retryRendering,
    saveFiles: () =>
      deliverFiles(
        files,
        saveToLibrary,
        "Couldn't save the image. Free up some storage and try again.",
      ),
    shareFile: () =>
      deliverFiles(
        shownFiles,
        openShareSheet,
        "Couldn't open the share sheet. Try again.",
      ),
    copyFile: () =>
      deliverFiles(
        shownFiles,
        copyToClipboard,
        "Couldn't copy the image. Try again.",
      ),
    openSettings: services.systemSettings.openAppSettings,
    dismissDenial: () => setIsSaveDenied(false),
  };
}
