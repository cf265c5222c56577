const {expect, test: baseTest} = require('@playwright/test');

const START_TIME = new Date('2027-01-09T10:30:00+11:00');

/** Matches a label that is `name`, alone or followed by a comma and details. */
const matchLabel = name =>
  name instanceof RegExp
    ? name
    : new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(,|$)`);

/** Drives the preview by role and label, as a user of a screen reader would. */
const createPreview = page => {
  const getControl = (role, name) =>
    page.getByRole(role, {name: matchLabel(name)});
  // A sheet or dialog is last in the document, so its control wins a shared name.
  const getTopControl = (role, name) => getControl(role, name).last();

  return {
    page,
    getControl,
    getButton: name => getControl('button', name),
    getField: name => getTopControl('textbox', name),
    getText: text =>
      page.getByText(text, {exact: true}).filter({visible: true}),
    openScenario: async scenario => {
      await page.goto(`/?scenario=${scenario}`);
      await expect(getControl('heading', 'Pegboard')).toBeVisible();
    },
    pressButton: name => getTopControl('button', name).click(),
    pressCheckbox: name => getTopControl('checkbox', name).click(),
    pressRadio: name => getTopControl('radio', name).click(),
    fillField: (name, text) => getTopControl('textbox', name).fill(text),
    fillSearch: text => page.getByRole('searchbox').last().fill(text),
    swipeLeft: async name => {
      const {x, y, width, height} = await getTopControl(
        'button',
        name,
      ).boundingBox();
      await page.mouse.move(x + width - 10, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + 10, y + height / 2, {steps: 12});
      await page.mouse.up();
    },
    uploadBackup: async (buttonName, text) => {
      const fileChooser = page.waitForEvent('filechooser');
      await getTopControl('button', buttonName).click();
      await (
        await fileChooser
      ).setFiles({
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(text),
      });
    },
  };
};

/** Adds the `preview` fixture, which fails a test on any console error or warning. */
const test = baseTest.extend({
  preview: async ({page}, provideFixture) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await page.clock.setSystemTime(START_TIME);
    await provideFixture(createPreview(page));
    expect(problems).toEqual([]);
  },
});

module.exports = {expect, test};
