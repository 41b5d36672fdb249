/** Runs long loops without blocking the UI. */

export type ProgressListener = (fraction: number) => void;

/** Calls `processItem` for each item. Between chunks it yields to the event loop. */
export async function processInChunks<Item>(
  items: Item[],
  chunkSize: number,
  processItem: (item: Item) => void,
  onProgress: ProgressListener,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += chunkSize) {
    if (offset > 0) {
      onProgress(offset / items.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    items.slice(offset, offset + chunkSize).forEach(processItem);
  }
  onProgress(1);
}
