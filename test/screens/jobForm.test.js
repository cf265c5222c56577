import {screen, within} from '@testing-library/react-native';
import {buildJob} from '~dev/samples/builders';
import {
  advanceTime,
  fillFields,
  getControl,
  listAlerts,
  listLabels,
  pickDate,
  pressControl,
  readCollection,
  renderApp,
  SAM,
} from '../support/app';

const openNewJob = async options => {
  const app = await renderApp({tradies: [SAM], ...options});
  await pressControl('Sam Reed', 'Add job');
  await fillFields({Title: 'Hot water'});
  return app;
};

const openJobMenu = async fields => {
  const app = await renderApp({tradies: [SAM], jobs: [buildJob(fields)]});
  await pressControl('Sam Reed', 'Blocked drain');
  return app;
};

const saveJob = async app => {
  await pressControl('Save job');
  return (await readCollection(app, 'jobs')).pop();
};

describe('a new job', () => {
  it('is stored with every field', async () => {
    const app = await openNewJob();

    await fillFields({
      Cost: '$1,250.50',
      Description: '250 litres',
      'Quality note': 'Tidy',
    });
    await pickDate('Date', '2026-12-24');
    await pressControl('4 stars');

    expect(await saveJob(app)).toMatchObject({
      tradieId: 'sam',
      title: 'Hot water',
      date: '2026-12-24',
      costCents: 125050,
      description: '250 litres',
      rating: 4,
      qualityNote: 'Tidy',
    });
  });

  it('shows an error for each invalid field', async () => {
    await openNewJob();
    await fillFields({Title: '', Cost: '12.345'});

    await pressControl('Save job');

    expect(listAlerts()).toEqual([
      'Title is required',
      'Use at most 2 decimal places',
    ]);
  });

  it('shows a cost of zero on its row', async () => {
    await openNewJob();
    await fillFields({Cost: '0'});

    await pressControl('Save job');

    expect(within(getControl('Hot water')).getByText('$0.00')).toBeVisible();
  });
});

describe('the job date', () => {
  it('is the local date at 07:30 in Sydney, when UTC is a day behind', async () => {
    const app = await openNewJob({now: '2027-01-08T20:30:00Z'});

    expect(await saveJob(app)).toMatchObject({date: '2027-01-09'});
  });

  it('is the new day when the app stays open past midnight', async () => {
    const app = await renderApp({tradies: [SAM], now: '2027-01-09T23:59:50'});
    await advanceTime(15_000);

    await pressControl('Sam Reed', 'Add job');
    await fillFields({Title: 'Burst pipe'});

    expect(await saveJob(app)).toMatchObject({date: '2027-01-10'});
  });

  it('does not move when the job is resaved in another time zone', async () => {
    const app = await openJobMenu({date: '2027-01-04'});
    global.setTimeZone('America/Los_Angeles');

    await pressControl('Edit job');
    await fillFields({Cost: '80'});

    expect(getControl('Date')).toHaveAccessibleName('Date, 4 Jan 2027');
    expect(await saveJob(app)).toMatchObject({
      date: '2027-01-04',
      costCents: 8000,
    });
  });
});

describe('a saved job', () => {
  it('updates the average when its rating changes', async () => {
    await openJobMenu({rating: 5});

    await pressControl('Edit job', '2 stars', 'Save job');

    expect(getControl('Your rating, 2.0')).toBeVisible();
  });

  it('can have its rating cleared', async () => {
    await openJobMenu({rating: 5});

    await pressControl('Edit job', 'Clear rating', 'Save job');

    expect(getControl('Your rating, none yet')).toBeVisible();
  });

  it('can have its cost cleared', async () => {
    const app = await openJobMenu({costCents: 8000});

    await pressControl('Edit job');
    await fillFields({Cost: ''});

    expect(await saveJob(app)).toMatchObject({costCents: null});
  });

  it('is deleted after confirmation', async () => {
    await openJobMenu();

    await pressControl('Delete job', 'Delete');

    expect(getControl('No jobs yet')).toBeVisible();
  });

  it('is kept when the deletion is cancelled', async () => {
    await openJobMenu();

    await pressControl('Delete job', 'Cancel');

    expect(getControl('Blocked drain')).toBeVisible();
  });
});

describe('the site', () => {
  it('suggests the earlier sites that match the text', async () => {
    await openNewJob({
      jobs: [
        buildJob({siteName: 'Beach house'}),
        buildJob({siteName: 'Town house'}),
      ],
    });

    await pressControl('More details');
    await fillFields({Site: 'bea'});

    expect(listLabels(/ house$/)).toEqual(['Beach house']);
  });

  it('shows on the job row after choosing a suggestion', async () => {
    await openNewJob({jobs: [buildJob({siteName: 'Beach house'})]});

    await pressControl('More details', 'Beach house', 'Save job');

    expect(getControl('Hot water')).toHaveTextContent(/Beach house/);
  });

  it('is visible at once when editing a job that has one', async () => {
    await openJobMenu({siteName: 'Beach house'});

    await pressControl('Edit job');

    expect(getControl('Site')).toHaveDisplayValue('Beach house');
  });
});

describe('the warranty', () => {
  it.each([
    ['1 year', '24 Dec 2027'],
    ['2 years', '24 Dec 2028'],
    ['5 years', '24 Dec 2031'],
  ])('ends %s after the job date', async (shortcutLabel, expectedDate) => {
    await openJobMenu({date: '2026-12-24'});

    await pressControl('Edit job', 'More details', shortcutLabel, 'Save job');

    expect(
      screen.getByText(`Under warranty until ${expectedDate}`),
    ).toBeVisible();
  });

  it('can end on a picked date', async () => {
    const app = await openNewJob();

    await pressControl('More details');
    await pickDate('Warranty ends', '2027-07-01');

    expect(await saveJob(app)).toMatchObject({warrantyEndDate: '2027-07-01'});
  });

  it('leaves the job row after its last day', async () => {
    await renderApp({
      tradies: [SAM],
      jobs: [buildJob({warrantyEndDate: '2027-01-09'})],
      now: '2027-01-09T23:59:50',
    });
    await pressControl('Sam Reed');
    expect(screen.getByText(/Under warranty/)).toBeVisible();

    await advanceTime(15_000);

    expect(screen.queryByText(/Under warranty/)).not.toBeOnTheScreen();
  });
});

it('moves a warranty shortcut with the job date', async () => {
  const app = await openNewJob();
  await pressControl('More details', '2 years');

  await pickDate('Date', '2024-03-01');

  expect((await saveJob(app)).warrantyEndDate).toBe('2026-03-01');
});

it('prefills a cost without a grouping separator', async () => {
  await openJobMenu({costCents: 125000});

  await pressControl('Edit job');

  expect(getControl('Cost')).toHaveDisplayValue('1250.00');
});
