const {expect, test} = require('../support/preview');

test('totals what one site cost last year', async ({preview}) => {
  await preview.openScenario('sample');

  await preview.pressButton('Job log');
  await preview.pressRadio('2026');
  await preview.pressButton('Filter by site');
  await preview.pressRadio('Wattle St renovation');

  await expect(
    preview.page.getByLabel('Spent in 2026 · 9 jobs, $28,915.00'),
  ).toBeVisible();
});
