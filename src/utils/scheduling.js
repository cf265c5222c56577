const BATCH_SIZE = 200;

/** Calls `visit` for each item, yielding between batches. Returns a cancel function. */
export const forEachInBatches = (items, visit) => {
  let timer;
  const scheduleBatch = start => {
    if (start < items.length) {
      timer = setTimeout(() => {
        items.slice(start, start + BATCH_SIZE).forEach(item => visit(item));
        scheduleBatch(start + BATCH_SIZE);
      });
    }
  };
  scheduleBatch(0);
  return () => clearTimeout(timer);
};

/** Resolves after the next frame is drawn, so a busy state shows before blocking work. */
export const waitForPaint = () =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
