const {expect, test} = require('../support/preview');

test('keeps a new tradie and job across a reload', async ({preview, page}) => {
  await preview.openScenario('empty');
  await preview.pressButton('Manual');
  await preview.fillField('Name', 'Sam Reed');
  await preview.fillField('Phone', '0400 000 111');
  await preview.pressButton('Save tradie');
  await preview.pressButton('Add job');
  await preview.fillField('Title', 'Blocked drain');
  await preview.fillField('Cost', '120,50');
  await preview.pressRadio('4 stars');
  await preview.pressButton('Save job');
  await preview.getText('Job saved').waitFor();

  await page.reload();
  await preview.fillSearch('drain');
  await preview.pressButton('Sam Reed');

  await expect(
    preview.getButton('Blocked drain, 9 Jan 2027, $120.50, 4 out of 5 stars'),
  ).toBeVisible();
});

test('calls a favourite plumber in one tap', async ({preview, page}) => {
  await preview.openScenario('sample');
  await expect(preview.getButton('Call Sam Reed')).toBeInViewport();
  const handOff = page.waitForEvent('console', message =>
    message.text().startsWith('openUrl'),
  );

  await preview.pressButton('Call Sam Reed');

  expect((await handOff).text()).toBe('openUrl tel:0491574632');
});

test('shows who installed the hot water system and its warranty', async ({
  preview,
}) => {
  await preview.openScenario('sample');

  await preview.fillSearch('hot water');

  await expect(preview.getButton('Sam Reed')).toContainText(
    /Replace hot water system.*Under warranty until 4 Jan 2032/,
  );
});

test('mounts a bounded number of 5,000 rows while scrolling', async ({
  preview,
  page,
}) => {
  await preview.openScenario('large');
  await preview
    .getButton(/^Call adam/)
    .first()
    .hover();

  await page.mouse.wheel(0, 200000);

  await expect(preview.getButton(/^Call [H-M]/).first()).toBeVisible();
  expect(await preview.getButton(/^Call /).count()).toBeLessThan(40);
});
