const fs = require('node:fs');
const path = require('node:path');

const BACKUP_TEXT = fs.readFileSync(
  path.join(__dirname, '../../fixtures/backup-v1.json'),
  'utf8',
);

// A step is the name of a button to press, or a function of the preview.
const fillField = (name, text) => preview => preview.fillField(name, text);
const fillSearch = text => preview => preview.fillSearch(text);
const pressRadio = name => preview => preview.pressRadio(name);
const pressCheckbox = name => preview => preview.pressCheckbox(name);
const waitForText = text => preview => preview.getText(text).first().waitFor();
const uploadBackup = (name, text) => preview =>
  preview.uploadBackup(name, text);
const scrollToText = text => preview =>
  preview
    .getText(text)
    .last()
    .evaluate(element => element.scrollIntoView());

const SAM = /^Sam /;
const NEW_TRADIE = ['Add tradie', 'Manual'];
const CONTACTS = ['Add tradie', 'From phone contacts'];
const CHOSEN_CONTACTS = [
  ...CONTACTS,
  ...['Bill the Tiler', 'Dave Sparky', 'Ella Moore'].map(pressCheckbox),
];
const WEBSITE = ['Add tradie', 'From website'];
const CHOSEN_PLUMBERS = [
  fillSearch('plumber'),
  'Compare',
  ...[SAM, 'Noor Aziz', 'Tom Vella'].map(pressCheckbox),
];
const TRADES = ['Settings', 'Trades'];

const fetchWebsite = address => [
  ...WEBSITE,
  fillField('Website address', address),
  'Fetch details',
];

// Columns: name, scenario, steps.
// prettier-ignore
const SCREEN_STATES = [
  ['launch-loading', 'slow-storage', []],
  ['launch-newer-version', 'newer-version', []],
  ['launch-unreadable', 'unreadable-storage', ['Retry']],
  ['launch-save-copy', 'unreadable-storage', ['Restore from a backup']],
  ['launch-reset', 'unreadable-storage', ['Start again with no data', 'Continue without a copy']],
  ['directory', 'sample', []],
  ['directory-empty', 'empty', []],
  ['directory-long-text', 'long-text', []],
  ['directory-backup-due', 'backup-due', []],
  ['directory-add-menu', 'sample', ['Add tradie']],
  ['directory-search', 'sample', [fillSearch('tap')]],
  ['directory-search-warranty', 'sample', [fillSearch('hot water')]],
  ['directory-no-results', 'sample', [fillSearch('astronaut')]],
  ['directory-filter-sheet', 'sample', ['Filter by trade', pressCheckbox('Plumber'), pressCheckbox('Electrician')]],
  ['directory-filtered', 'sample', ['Filter by trade', pressCheckbox('Tiler'), /^Show 2/]],
  ['directory-sort-sheet', 'sample', ['Sort by Name']],
  ['directory-by-trade', 'sample', ['Sort by Name', pressRadio('Trade')]],
  ['compare-choosing', 'sample', CHOSEN_PLUMBERS],
  ['compare', 'sample', [...CHOSEN_PLUMBERS, 'Compare 3 tradies']],
  ['compare-long-text', 'long-text', [...CHOSEN_PLUMBERS, 'Compare 3 tradies']],
  ['detail', 'sample', [SAM]],
  ['detail-jobs', 'sample', [SAM, scrollToText('Reminders')]],
  ['detail-empty', 'sample', [fillSearch('marco'), 'Marco Silva']],
  ['detail-overdue-denied', 'denied', [fillSearch('mia'), 'Mia Torres']],
  ['detail-long-text', 'long-text', [SAM]],
  ['detail-long-text-jobs', 'long-text', [SAM, scrollToText('Show more')]],
  ['detail-choose-number', 'long-text', [SAM, 'Call']],
  ['detail-menu', 'sample', [SAM, 'More actions']],
  ['detail-delete', 'sample', [SAM, 'More actions', 'Delete tradie']],
  ['tradie-form', 'sample', NEW_TRADIE],
  ['tradie-form-errors', 'sample', [...NEW_TRADIE, fillField('Email', 'sam@'), 'Save tradie']],
  ['tradie-form-long-text', 'long-text', [SAM, 'Edit tradie', scrollToText('Trades')]],
  ['tradie-form-trades', 'sample', [...NEW_TRADIE, 'Choose trades', pressCheckbox('Plumber')]],
  ['tradie-form-custom-trade', 'sample', [...NEW_TRADIE, 'Choose trades', 'Add custom trade']],
  ['tradie-form-phone-type', 'sample', [...NEW_TRADIE, 'Phone type']],
  ['tradie-form-duplicate', 'sample', [...NEW_TRADIE, fillField('Name', 'Sam'), fillField('Phone', '0491574632'), 'Save tradie']],
  ['tradie-form-discard', 'sample', [...NEW_TRADIE, fillField('Name', 'Sam'), 'Close form']],
  ['tradie-form-save-failure', 'failing-storage', [...NEW_TRADIE, fillField('Name', 'Jo Walsh'), 'Save tradie']],
  ['job-form', 'sample', [SAM, 'Add job']],
  ['job-form-errors', 'sample', [SAM, 'Add job', fillField('Cost', '12.345'), 'Save job']],
  ['job-form-details', 'sample', [SAM, 'Add job', pressRadio('4 stars'), 'More details', pressRadio('2 years')]],
  ['job-form-date', 'sample', [SAM, 'Add job', 'Date']],
  ['job-saved', 'sample', [SAM, 'Add job', fillField('Title', 'New tap'), 'Save job']],
  ['job-menu', 'sample', [SAM, 'Replace hot water system']],
  ['job-delete', 'sample', [SAM, 'Replace hot water system', 'Delete job']],
  ['job-log', 'sample', ['Job log']],
  ['job-log-year', 'sample', ['Job log', pressRadio('2026')]],
  ['job-log-months', 'sample', ['Job log', /more trades/, scrollToText('Show fewer')]],
  ['job-log-long-text', 'long-text', ['Job log']],
  ['job-log-sites', 'sample', ['Job log', 'Filter by site']],
  ['job-log-site', 'sample', ['Job log', 'Filter by site', pressRadio('Wattle St renovation')]],
  ['job-log-search', 'sample', ['Job log', fillSearch('kitchen')]],
  ['job-log-no-results', 'sample', ['Job log', fillSearch('astronaut')]],
  ['job-log-tradie-picker', 'sample', ['Job log', 'Add job']],
  ['job-log-empty', 'empty', ['Manual', fillField('Name', 'Jo'), 'Save tradie', 'Back', 'Job log']],
  ['reminders', 'sample', ['Reminders']],
  ['reminders-empty', 'empty', ['Reminders']],
  ['reminders-denied', 'denied', ['Reminders']],
  ['reminders-long-text', 'long-text', ['Reminders', scrollToText('Gutter clean')]],
  ['reminders-swiped', 'sample', ['Reminders', preview => preview.swipeLeft('Rebook Air-conditioning')]],
  ['reminders-menu', 'sample', ['Reminders', 'Actions for Termite inspection']],
  ['reminders-undo', 'sample', ['Reminders', 'Actions for Termite inspection', 'Done']],
  ['reminder-form', 'sample', ['Reminders', 'Add reminder']],
  ['reminder-form-denied', 'denied', ['Reminders', 'Rebook Air-conditioning']],
  ['reminder-form-errors', 'sample', ['Reminders', 'Add reminder', 'Due date', fillField('Picker value', '2026-01-05'), 'Done', 'Save reminder']],
  ['reminder-form-no-tradies', 'empty', ['Reminders', 'Gutter clean', 'Choose a tradie']],
  ['contacts', 'sample', CHOSEN_CONTACTS],
  ['contacts-trades', 'sample', [...CHOSEN_CONTACTS, 'Next', 'Set Bill the Tiler to Tiler']],
  ['contacts-trade-for-all', 'sample', [...CHOSEN_CONTACTS, 'Next', 'Set one trade for all']],
  ['contacts-loading', 'slow-contacts', CONTACTS],
  ['contacts-denied', 'denied', CONTACTS],
  ['contacts-limited', 'limited-contacts', [...CONTACTS, waitForText('0 selected'), fillSearch('sam')]],
  ['contacts-empty', 'no-contacts', CONTACTS],
  ['contacts-failure', 'failing-contacts', CONTACTS],
  ['contacts-no-results', 'sample', [...CONTACTS, waitForText('0 selected'), fillSearch('astronaut')]],
  ['website', 'sample', WEBSITE],
  ['website-loading', 'slow-network', fetchWebsite('example.com')],
  ['website-invalid', 'sample', fetchWebsite('not an address')],
  ['website-offline', 'offline', [...fetchWebsite('example.com'), waitForText('Try again')]],
  ['website-failure', 'sample', [...fetchWebsite('missing.example'), waitForText('Try again')]],
  ['website-prefilled', 'sample', [...fetchWebsite('example.com'), waitForText('New tradie')]],
  ['website-no-details', 'sample', [...fetchWebsite('blank.example'), waitForText('New tradie')]],
  ['settings', 'sample', ['Settings']],
  ['settings-currency', 'sample', ['Settings', 'Currency symbol']],
  ['settings-hour', 'sample', ['Settings', 'Default reminder time']],
  ['settings-import', 'sample', ['Settings', uploadBackup('Import backup', BACKUP_TEXT)]],
  ['settings-import-replace', 'sample', ['Settings', uploadBackup('Import backup', BACKUP_TEXT), 'Replace']],
  ['settings-import-error', 'sample', ['Settings', uploadBackup('Import backup', BACKUP_TEXT.slice(0, 400))]],
  ['settings-import-busy', 'sample', ['Settings', preview => preview.page.on('filechooser', () => {}), 'Import backup']],
  ['settings-delete-all', 'sample', ['Settings', 'Delete all data', 'Delete everything']],
  ['trades', 'sample', TRADES],
  ['trades-empty', 'empty', TRADES],
  ['trades-menu', 'long-text', [...TRADES, /^Heritage/]],
  ['trades-rename-error', 'sample', [...TRADES, 'Glazier', 'Rename', fillField('Trade name', 'plumber'), 'Save']],
  ['trades-delete', 'sample', [...TRADES, 'Glazier', 'Delete']],
].map(([name, scenario, steps]) => ({name, scenario, steps}));

const openScreenState = async (preview, {scenario, steps}) => {
  await preview.openScenario(scenario);
  for (const step of steps) {
    await (typeof step === 'function'
      ? step(preview)
      : preview.pressButton(step));
  }
};

module.exports = {openScreenState, SCREEN_STATES};
