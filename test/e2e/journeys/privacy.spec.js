const {expect, test} = require('../support/preview');

// The page, its bundle and its fonts.
const PREVIEW_PATHS = /^\/($|dev\/index\.bundle|assets\/)/;

const pressButtons = async (preview, ...names) => {
  for (const name of names) {
    await preview.pressButton(name);
  }
};

const visitEveryScreen = async preview => {
  await pressButtons(preview, 'Sam Reed', 'Edit tradie', 'Cancel');
  await pressButtons(preview, 'Add job', 'Cancel', 'Back');
  await pressButtons(preview, 'Job log', 'Back');
  await pressButtons(preview, 'Reminders', 'Add reminder', 'Cancel', 'Back');
  await pressButtons(preview, 'Settings', 'Trades', 'Back', 'Back');
  await pressButtons(preview, 'Add tradie', 'From website', 'Back');
  await pressButtons(preview, 'Add tradie', 'From phone contacts');
  await preview.pressCheckbox('Dave Sparky');
  await pressButtons(preview, 'Next', 'Import 1 tradie', 'Compare');
  await preview.pressCheckbox('Sam Reed');
  await preview.pressCheckbox('Aisha Karim');
  await pressButtons(preview, 'Compare 2 tradies', 'Back');
};

test('makes no network request on a visit to every screen', async ({
  preview,
  page,
  baseURL,
}) => {
  const urls = [];
  page.on('request', request => urls.push(new URL(request.url())));
  page.on('websocket', socket => urls.push(new URL(socket.url())));
  await preview.openScenario('sample');

  await visitEveryScreen(preview);

  expect(
    urls.filter(
      url => url.origin !== baseURL || !PREVIEW_PATHS.test(url.pathname),
    ),
  ).toEqual([]);
});
