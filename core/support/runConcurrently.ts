/** Runs `task` for each element in order, with at most `concurrency` calls pending. */
export async function runConcurrently<Element>(
  elements: readonly Element[],
  concurrency: number,
  task: (element: Element) => Promise<unknown>,
): Promise<void> {
  const sharedIterator = elements.values();
  async function runWorker(): Promise<void> {
    for (const element of sharedIterator) await task(element);
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));
}
