const {expect, test} = require('../support/preview');

const TIMESTAMP = '2026-06-01T00:00:00.000Z';

/** `ratingsByNumber` overrides the single 3-star job of the numbered tilers. */
const buildTilerBackup = (tilerCount, ratingsByNumber) => {
  const tradies = Array.from({length: tilerCount}, (_, index) => ({
    id: String(index + 1),
    name: `Tiler ${index + 1}`,
    tradeIds: ['tiler'],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  }));
  const jobs = tradies.flatMap(({id}) =>
    (ratingsByNumber[id] ?? [3]).map((rating, index) => ({
      id: `${id}-${index}`,
      tradieId: id,
      title: 'Splashback',
      date: '2026-06-01',
      rating,
      createdAt: TIMESTAMP,
    })),
  );
  const trades = [{id: 'tiler', name: 'Tiler', isBuiltIn: true, sortOrder: 5}];
  return JSON.stringify({
    schemaVersion: 1,
    tradies,
    trades,
    jobs,
    reminders: [],
    settings: {},
  });
};

test('finds the best of 25 tilers', async ({preview}) => {
  await preview.openScenario('empty');
  await preview.uploadBackup(
    'Restore from a backup',
    buildTilerBackup(25, {7: [4], 9: [5, 5, 4], 23: [5, 4]}),
  );
  await preview.pressButton('Replace');

  await preview.pressButton('Sort by Name');
  await preview.pressRadio('Rating');
  await preview.pressButton('Compare');
  for (const name of ['Tiler 9', 'Tiler 23', 'Tiler 7']) {
    await preview.pressCheckbox(name);
  }
  await preview.pressButton('Compare 3 tradies');

  await expect(
    preview.page.getByLabel('Tiler 9, Your rating, 4.7, 3 ratings, highest'),
  ).toBeVisible();
});
