const {expect, test} = require('../support/preview');

test('snoozes a reminder from its swipe actions', async ({preview}) => {
  await preview.openScenario('sample');
  await preview.pressButton('Reminders');

  await preview.swipeLeft('Rebook Air-conditioning');
  await preview.pressButton(/^Snooze/);

  await expect(
    preview.getButton('Rebook Air-conditioning, Dev Patel, 28 Jan 2027'),
  ).toBeVisible();
});

test('turns an overdue reminder into a rated job and the next reminder without typing', async ({
  preview,
}) => {
  await preview.openScenario('sample');
  await preview.pressButton('Termite inspection is 3 days overdue');

  await preview.swipeLeft('Termite inspection');
  await preview.pressButton('Done');
  await preview.pressButton('Log job');
  await preview.pressRadio('4 stars');
  await preview.pressButton('Save job');
  await preview.pressButton('Back');
  await preview.fillSearch('mia');
  await preview.pressButton('Mia Torres');

  await expect(
    preview.getButton('Termite inspection, 9 Jan 2027, 4 out of 5 stars'),
  ).toBeVisible();
  await expect(
    preview.getButton('Termite inspection, 6 Jan 2028'),
  ).toBeVisible();
});
