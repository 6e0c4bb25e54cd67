const RUN_COUNT = 3;

/** The fastest of a few runs, which discounts warm-up and other load. */
export function measureMs(action: () => unknown): number {
  const times = Array.from({ length: RUN_COUNT }, () => {
    const startTime = performance.now();
    action();
    return performance.now() - startTime;
  });
  return Math.min(...times);
}
