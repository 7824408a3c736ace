import type { Clock } from '../interfaces/clock';

const TIME_SLICE_MS = 20;

/** Like `Array.map`, and yields to the event loop between time slices so that the screen stays live. */
export async function mapInTimeSlices<Element, Result>(
  clock: Clock,
  elements: readonly Element[],
  convertElement: (element: Element, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEndsAt = clock.getMonotonicTime() + TIME_SLICE_MS;
  for (const element of elements) {
    results.push(convertElement(element, results.length));
    if (clock.getMonotonicTime() >= sliceEndsAt) {
      await clock.yieldToEventLoop();
      sliceEndsAt = clock.getMonotonicTime() + TIME_SLICE_MS;
    }
  }
  return results;
}
