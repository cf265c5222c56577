import {forEachInBatches, waitForPaint} from '~utils/scheduling';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('forEachInBatches', () => {
  const items = Array.from({length: 1000}, (_, index) => index);

  const startBatches = visitDurationMs => {
    const visited = [];
    const cancelBatches = forEachInBatches(items, item => {
      visited.push(item);
      jest.setSystemTime(Date.now() + visitDurationMs);
    });
    return {visited, cancelBatches};
  };

  it('visits nothing synchronously', () => {
    expect(startBatches(0).visited).toEqual([]);
  });

  it('visits every item once, in order', () => {
    const {visited} = startBatches(1);

    jest.runAllTimers();

    expect(visited).toEqual(items);
  });

  it.each([
    [1, 6],
    [100, 1],
  ])('at %i ms per item yields after %i', (visitDurationMs, expectedCount) => {
    const {visited} = startBatches(visitDurationMs);

    jest.runOnlyPendingTimers();

    expect(visited).toHaveLength(expectedCount);
  });

  it('runs no further batch after it is cancelled', () => {
    const {visited, cancelBatches} = startBatches(100);
    jest.runOnlyPendingTimers();

    cancelBatches();
    jest.runAllTimers();

    expect(visited).toEqual([0]);
  });
});

describe('waitForPaint', () => {
  it('resolves in a task after the frame callbacks', async () => {
    const events = [];
    waitForPaint().then(() => events.push('resolved'));
    requestAnimationFrame(() => events.push('frame'));

    await jest.runAllTimersAsync();

    expect(events).toEqual(['frame', 'resolved']);
  });
});
