const fs = require('node:fs');
const {expect, test} = require('../support/preview');

test('restores an exported backup after deleting all data', async ({
  preview,
  page,
}) => {
  await preview.openScenario('sample');
  await preview.pressButton('Settings');
  const download = page.waitForEvent('download');
  await preview.pressButton('Export backup');
  const backupText = fs.readFileSync(await (await download).path(), 'utf8');
  await preview.pressButton('Delete all data');
  await preview.fillField('Type DELETE to confirm', 'DELETE');
  await preview.pressButton('Delete everything');

  await preview.uploadBackup('Restore from a backup', backupText);
  await preview.pressButton('Replace');

  await expect(preview.getText('15 tradies')).toBeVisible();
  await expect(
    preview.getButton('Sam Reed, Harbourside Plumbing, Plumber, rated 4.5'),
  ).toBeVisible();
  await expect(preview.getButton('Reminders, 1 overdue')).toBeVisible();
});
