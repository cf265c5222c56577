const {expect, test} = require('../support/preview');
const {findControlProblems} = require('../support/controlAudit');
const {openScreenState, SCREEN_STATES} = require('../support/screenStates');

// Long enough for a sheet to close and the next one to open.
const ANIMATION_MS = 900;

const DEVICES = [
  {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}},
  {viewport: {width: 320, height: 568}, insets: {top: 20, bottom: 0}},
];

for (const {viewport, insets} of DEVICES) {
  const size = `${viewport.width}x${viewport.height}`;

  test.describe(size, () => {
    test.use({viewport});

    for (const state of SCREEN_STATES) {
      test(`${state.name} has accessible controls`, async ({preview, page}) => {
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
        await openScreenState(preview, state);

        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({colorScheme});
          await page.waitForTimeout(ANIMATION_MS);
          await page.screenshot({
            path: `screenshots/${size}/${state.name}.${colorScheme}.png`,
          });
        }

        expect(await findControlProblems(page)).toEqual([]);
      });
    }
  });
}
