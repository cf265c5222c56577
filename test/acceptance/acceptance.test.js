import {screen} from '@testing-library/react-native';
import {parseISO} from 'date-fns/parseISO';
import {createFakeContacts, createFakePages} from '~dev/fakes';
import {buildJob, buildReminder, buildTradie} from '~dev/samples/builders';
import {SAMPLE_PAGES} from '~dev/samples/samplePages';
import {
  AISHA_CONTACT,
  DAVE_CONTACT,
  deleteAllData,
  exportBackup,
  fillFields,
  getControl,
  getTitle,
  listHeadings,
  listLabels,
  listTradieNames,
  pressControl,
  PRIYA,
  readCollection,
  renderApp,
  restartApp,
  SAM,
} from '../support/app';

const logJob = async ({title, cost = '', rating}) => {
  await pressControl('Add job');
  await fillFields({Title: title, Cost: cost});
  if (rating) {
    await pressControl(rating);
  }
  await pressControl('Save job');
};

it('1. opens a fresh install on the empty Directory with no request', async () => {
  const app = await renderApp();

  expect(screen.getByRole('heading', {name: 'No tradies yet'})).toBeVisible();
  ['Manual', 'From phone contacts', 'From website'].forEach(name =>
    expect(screen.getByRole('button', {name})).toBeVisible(),
  );
  expect(app.pages.requests).toEqual([]);
});

it('2. shows a manually added tradie on Detail and under their trade', async () => {
  await renderApp();

  await pressControl('Manual', 'Choose trades', 'Plumber', 'Done');
  await fillFields({Name: 'Sam Reed', Phone: '0400 000 111'});
  await pressControl('Save tradie');

  expect(getTitle()).toBe('Sam Reed');
  expect(screen.getByText('Plumber')).toBeVisible();
  expect(screen.getByText('0400 000 111')).toBeVisible();

  await pressControl('Back', 'Filter by trade', 'Plumber', 'Show 1 tradie');

  expect(listTradieNames()).toEqual(['Sam Reed']);
});

it('3. filters by trade until the filter is cleared', async () => {
  await renderApp({tradies: [SAM, PRIYA]});

  await pressControl('Filter by trade', 'Electrician', 'Show 1 tradie');

  expect(listTradieNames()).toEqual(['Priya Nair']);

  await pressControl('Filter by trade', 'Clear', 'Show 2 tradies');

  expect(listTradieNames()).toEqual(['Priya Nair', 'Sam Reed']);
});

it('4. averages the rated jobs and formats their costs', async () => {
  await renderApp({tradies: [SAM]});
  await pressControl('Sam Reed');

  await logJob({title: 'Blocked drain', cost: '120.50', rating: '4 stars'});
  await logJob({title: 'Leaking tap', cost: '80', rating: '5 stars'});
  await logJob({title: 'Quote'});

  expect(getControl('Your rating')).toHaveAccessibleName('Your rating, 4.5');
  expect(getControl('Jobs')).toHaveAccessibleName('Jobs, 3');
  expect(screen.getByText('$120.50')).toBeVisible();
  expect(screen.getByText('$80.00')).toBeVisible();
});

it('5. imports two contacts and then marks them as already added', async () => {
  const contacts = createFakeContacts({
    contacts: [AISHA_CONTACT, DAVE_CONTACT],
  });
  await renderApp({services: {contacts}});

  await pressControl(
    'From phone contacts',
    'Aisha Karim',
    'Dave Sparky',
    'Next',
  );
  await pressControl('Choose trade for Dave Sparky', 'Electrician');
  await pressControl('Import 2 tradies');

  expect(listLabels(/no jobs yet/)).toEqual([
    'Aisha Karim, Unassigned, no jobs yet',
    'Dave Sparky, Electrician, no jobs yet',
  ]);

  await pressControl('Add tradie', 'From phone contacts');

  expect(screen.getAllByText('Already added')).toHaveLength(2);
});

it('6. explains a denied contacts permission and links to Settings', async () => {
  const contacts = createFakeContacts({access: 'denied'});
  const app = await renderApp({services: {contacts}});

  await pressControl('From phone contacts', 'Open Settings');

  expect(screen.getByText(/reads your contacts so you can pick/)).toBeVisible();
  expect(app.links.settingsOpenCount).toBe(1);
});

it('7. prefills the form from a pasted website', async () => {
  const pages = createFakePages({pagesByHostname: SAMPLE_PAGES});
  const app = await renderApp({services: {pages}});
  app.clipboard.text = 'https://example.com';

  await pressControl('From website', 'Paste', 'Fetch details');

  expect(getControl('Name')).toHaveDisplayValue('Harbourside Plumbing');
  expect(getControl('Phone')).toHaveDisplayValue('0400 000 111');
  expect(getControl('Website')).toHaveDisplayValue('https://example.com');
  expect(getControl('Remove Plumber')).toBeVisible();
});

it('8. offers manual entry when a website import is offline', async () => {
  await renderApp({services: {pages: createFakePages({isOffline: true})}});

  await pressControl('From website');
  await fillFields({'Website address': 'example.com'});
  await pressControl('Fetch details');

  expect(screen.getByText('No internet connection')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Enter manually'})).toBeVisible();
});

it('9. moves an overdue yearly reminder to next year and schedules it', async () => {
  const reminder = buildReminder({
    dueAt: '2025-03-10T09:00:00',
    repeat: 'yearly',
  });
  const app = await renderApp({
    reminders: [reminder],
    now: '2025-06-01T12:00:00',
  });

  await pressControl('Reminders', 'Actions for Termite inspection', 'Done');

  expect(listHeadings()).toEqual(['Reminders', 'Upcoming']);
  expect(getControl('Termite inspection, 10 Mar 2026')).toBeVisible();
  expect(app.notifications.scheduled.get(reminder.id).timestamp).toBe(
    parseISO('2026-03-10T09:00:00').getTime(),
  );
});

it("10. deletes a tradie's jobs, reminder and notification with them", async () => {
  const app = await renderApp({
    tradies: [SAM],
    jobs: [buildJob(), buildJob()],
    reminders: [buildReminder({tradieId: 'sam'})],
  });
  expect(app.notifications.scheduled.size).toBe(1);

  await pressControl('Sam Reed', 'More actions', 'Delete tradie', 'Delete');

  expect(listHeadings()).toContain('No tradies yet');
  expect(await readCollection(app, 'jobs')).toEqual([]);
  expect(await readCollection(app, 'reminders')).toEqual([]);
  expect(app.notifications.scheduled.size).toBe(0);
});

it('11. warns about a saved phone number typed without spaces', async () => {
  await renderApp({tradies: [SAM]});

  await pressControl('Add tradie', 'Manual');
  await fillFields({Name: 'Samuel', Phone: '0400000111'});
  await pressControl('Save tradie');

  expect(getTitle()).toBe('Possible duplicate');
});

it('12. restores everything from a backup after deleting all data', async () => {
  const tradies = [SAM, PRIYA, buildTradie({name: 'Tom Walsh'})];
  const jobs = [
    buildJob({rating: 4}),
    buildJob({tradieId: 'priya', rating: 5}),
  ];
  const reminders = [buildReminder({tradieId: 'sam'})];
  const app = await renderApp({tradies, jobs, reminders});
  await pressControl('Settings');
  await exportBackup();
  await deleteAllData();
  expect(listHeadings()).toContain('No tradies yet');

  app.backupFiles.textToPick = app.backupFiles.exportedFiles[0].text;
  await pressControl('Settings', 'Import backup', 'Replace');
  await restartApp(app);

  expect(listTradieNames()).toEqual(['Priya Nair', 'Sam Reed', 'Tom Walsh']);
  expect(getControl('Sam Reed')).toHaveAccessibleName(/rated 4\.0/);
  expect(await readCollection(app, 'tradies')).toEqual(tradies);
  expect(await readCollection(app, 'jobs')).toEqual(jobs);
  expect(await readCollection(app, 'reminders')).toEqual(reminders);
});
