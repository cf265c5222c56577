import {screen} from '@testing-library/react-native';
import {buildContact, createFakeContacts} from '~dev/fakes';
import {buildJob, buildReminder, buildTradie} from '~dev/samples/builders';
import {
  fillFields,
  listLabels,
  pressControl,
  PRIYA,
  renderApp,
  SAM,
} from '../support/app';

const RECORD_COUNT = 1000;
const MAX_MOUNTED_ROW_COUNT = 30;

const buildList = buildRecord =>
  Array.from({length: RECORD_COUNT}, (_, index) => buildRecord(`Row ${index}`));

const tradies = buildList(name => buildTradie({name}));
const jobs = buildList(title => buildJob({title}));
const reminders = buildList(title => buildReminder({title}));
const contacts = buildList(givenName => buildContact({givenName}));

it.each([
  ['the Directory', {tradies}, []],
  ['the job history', {tradies: [SAM], jobs}, ['Sam Reed']],
  ['the Job Log', {tradies: [SAM], jobs}, ['Job log']],
  ['Reminders', {reminders}, ['Reminders']],
  ['the tradie picker', {tradies}, ['Job log', 'Add job']],
  [
    'the contact list',
    {services: {contacts: createFakeContacts({contacts})}},
    ['From phone contacts'],
  ],
])(
  'mounts a bounded number of rows in %s',
  async (listName, options, labels) => {
    await renderApp(options);

    await pressControl(...labels);

    const rowCount = listLabels(/^Row \d+, /).length;
    expect(rowCount).toBeGreaterThan(0);
    expect(rowCount).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  },
);

describe("another tradie's Directory row", () => {
  // React creates a new props object for an element each time it is rendered.
  const getNameProps = () => screen.getByText('Priya Nair').props;

  it.each([
    ['a tradie', 'Edit tradie', {Name: 'Samuel Reed'}, 'Save tradie'],
    ['a job', 'Add job', {Title: 'Hot water'}, 'Save job'],
  ])(
    'is not re-rendered by saving %s',
    async (recordName, openLabel, fields, saveLabel) => {
      await renderApp({
        tradies: [SAM, PRIYA],
        jobs: [buildJob({tradieId: 'priya', rating: 4})],
      });
      const initialProps = getNameProps();

      await pressControl('Sam Reed', openLabel);
      await fillFields(fields);
      await pressControl(saveLabel, 'Back');

      expect(getNameProps()).toBe(initialProps);
    },
  );
});
