const {expect, test} = require('../support/preview');

test('imports a contact with the suggested trade', async ({preview}) => {
  await preview.openScenario('empty');

  await preview.pressButton('From phone contacts');
  await preview.pressCheckbox('Dave Sparky');
  await preview.pressButton('Next');
  await preview.pressButton('Set Dave Sparky to Electrician');
  await preview.pressButton('Import 1 tradie');

  await expect(preview.getButton('Dave Sparky, Electrician')).toBeVisible();
});

test('imports a tradie from a website', async ({preview}) => {
  await preview.openScenario('empty');

  await preview.pressButton('From website');
  await preview.fillField('Website address', 'ridgeline.example');
  await preview.pressButton('Fetch details');
  await preview.pressButton('Save tradie');
  await preview.pressButton('Back');

  await expect(preview.getButton('Ridgeline Roofing, Roofer')).toBeVisible();
});
