import { createSerialQueue } from '@/lib/async/serialQueue';
import { fetchBlob } from '../imageDecoder';

type WorkerReply<Result> = { result: Result } | { error: string };

/** Answers the requests of `createWorkerClient`. Call it inside the worker. */
export function serveRequests<Result>(
  handleImage: (image: ImageBitmap) => Promise<Result>,
): void {
  self.onmessage = async ({ data: uri }: MessageEvent<string>) => {
    let image: ImageBitmap | undefined;
    try {
      image = await createImageBitmap(await fetchBlob(uri));
      self.postMessage({ result: await handleImage(image) });
    } catch (error) {
      self.postMessage({ error: String(error) });
    } finally {
      image?.close();
    }
  };
}

/**
 * Sends image URIs to the worker at `scriptUrl`, one at a time. The worker
 * starts on the first call, and starts afresh after a failure.
 */
export function createWorkerClient<Result>(
  scriptUrl: string,
): (uri: string) => Promise<Result> {
  const enqueueTask = createSerialQueue();
  let worker: Worker | undefined;
  const sendRequest = (uri: string): Promise<WorkerReply<Result>> =>
    new Promise((resolve) => {
      worker ??= new Worker(scriptUrl);
      worker.onmessage = ({ data }) => resolve(data);
      worker.onerror = ({ message }) =>
        resolve({ error: message ?? 'Cannot load the script' });
      worker.postMessage(uri);
    });
  return (uri) =>
    enqueueTask(async () => {
      const reply = await sendRequest(uri);
      if ('result' in reply) return reply.result;
      worker?.terminate();
      worker = undefined;
      throw new Error(
        `Worker at scriptUrl=${scriptUrl} failed: ${reply.error}`,
      );
    });
}
