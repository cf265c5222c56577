// A duration rather than a count, so that a batch fits in a frame on any phone.
const BATCH_DURATION_MS = 6;

/** Calls `visit` for each item, yielding between batches. Returns a cancel function. */
export const forEachInBatches = (items, visit) => {
  let index = 0;
  let timer;
  const runBatch = () => {
    const deadline = Date.now() + BATCH_DURATION_MS;
    while (index < items.length && Date.now() < deadline) {
      visit(items[index]);
      index += 1;
    }
    if (index < items.length) {
      timer = setTimeout(runBatch);
    }
  };
  timer = setTimeout(runBatch);
  return () => clearTimeout(timer);
};

/** Resolves after the next frame is drawn, so a busy state shows before blocking work. */
export const waitForPaint = () =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
