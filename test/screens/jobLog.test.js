import {screen} from '@testing-library/react-native';
import {buildJob, buildTradie} from '~dev/samples/builders';
import {
  emitTap,
  fillFields,
  getControl,
  listHeadings,
  listLabels,
  pressControl,
  PRIYA,
  renderApp,
  SAM,
  waitForIdle,
} from '../support/app';

const JOBS = [
  buildJob({
    title: 'Fix tap',
    date: '2026-03-02',
    costCents: 10000,
    siteName: 'Home',
  }),
  buildJob({
    title: 'Fix drain',
    date: '2027-01-04',
    costCents: 20000,
    siteName: 'Rental',
  }),
  buildJob({
    title: 'Fix lights',
    tradieId: 'priya',
    date: '2026-03-20',
    costCents: 45000,
    siteName: 'Rental',
  }),
];

const openJobLog = async records => {
  const tradies = [{...SAM, tradeIds: ['plumber', 'roofer']}, PRIYA];
  await renderApp({tradies, jobs: JOBS, ...records});
  await pressControl('Job log');
};

const chooseYear = async name => {
  emitTap(screen.getByRole('radio', {name}));
  await waitForIdle();
};

const listJobTitles = () =>
  listLabels(/^Fix /).map(label => label.split(', ')[0]);

it('lists every job newest first, under its month', async () => {
  await openJobLog();

  expect(listJobTitles()).toEqual(['Fix drain', 'Fix lights', 'Fix tap']);
  expect(listHeadings()).toEqual(['Job log', 'January 2027', 'March 2026']);
});

describe('totals', () => {
  it('cover every job for All time', async () => {
    await openJobLog();

    expect(listLabels(/^Spent/)).toEqual(['Spent in total · 3 jobs, $750.00']);
  });

  it("count a job under its tradie's first trade only", async () => {
    await openJobLog();

    expect(listLabels(/^(Plumber|Roofer|Electrician), /)).toEqual([
      'Electrician, $450.00',
      'Plumber, $300.00',
    ]);
  });

  it('collapse the smallest trades into a subtotal that expands', async () => {
    const tradeIds = ['tiler', 'roofer', 'painter', 'builder'];
    await openJobLog({
      tradies: tradeIds.map(id => buildTradie({id, tradeIds: [id]})),
      jobs: tradeIds.map((tradieId, index) =>
        buildJob({tradieId, costCents: (index + 1) * 1000}),
      ),
    });

    await pressControl('1 more trade, $10.00');

    expect(getControl('Tiler, $10.00')).toBeVisible();
  });

  it('show what one site cost in one year', async () => {
    await openJobLog();

    await chooseYear('2026');
    await pressControl('Filter by site', 'Rental');

    expect(listLabels(/^Spent/)).toEqual(['Spent in 2026 · 1 job, $450.00']);
  });

  it('cover every site again after "All sites"', async () => {
    await openJobLog();
    await pressControl('Filter by site', 'Rental');

    await pressControl('Filter by site', 'All sites');

    expect(listLabels(/^Spent/)).toEqual(['Spent in total · 3 jobs, $750.00']);
  });
});

describe('the chart', () => {
  it('has a labelled bar per year for All time', async () => {
    await openJobLog();

    expect(listLabels(/^\d{4}, /)).toEqual(['2026, $550.00', '2027, $200.00']);
  });

  it('has a labelled bar per month for one year', async () => {
    await openJobLog();

    await chooseYear('2026');

    expect(screen.getAllByRole('img')).toHaveLength(12);
    expect(
      screen.getByRole('img', {name: 'March 2026, $550.00'}),
    ).toBeVisible();
  });
});

describe('search', () => {
  it('lists only the matching jobs', async () => {
    await openJobLog();

    await fillFields({'Search jobs': 'priya'});

    expect(listJobTitles()).toEqual(['Fix lights']);
  });

  it('offers to show all jobs when nothing matches', async () => {
    await openJobLog();
    await fillFields({'Search jobs': 'pergola'});

    await pressControl('Show all jobs');

    expect(listJobTitles()).toHaveLength(3);
  });
});

describe('adding a job', () => {
  it('starts from the empty state with the tradie picker', async () => {
    await openJobLog({jobs: []});

    await pressControl('Log your first job', 'Priya Nair');
    await fillFields({Title: 'Fix fan'});
    await pressControl('Save job');

    expect(listLabels(/^Fix /)).toEqual(['Fix fan, Priya Nair · 9 Jan']);
  });

  it('prefills the site of the active filter', async () => {
    await openJobLog();
    await pressControl('Filter by site', 'Rental');

    await pressControl('Add job', 'Priya Nair');

    expect(getControl('Site')).toHaveDisplayValue('Rental');
  });
});

describe('a job row', () => {
  it('moves the job to another tradie', async () => {
    await openJobLog();

    await pressControl('Fix drain', 'Move to another tradie', 'Priya Nair');

    expect(getControl('Fix drain')).toHaveTextContent(/Priya Nair/);
  });

  it('disappears when its tradie is deleted', async () => {
    await openJobLog();
    await pressControl('Fix drain', 'View tradie');

    await pressControl('More actions', 'Delete tradie', 'Delete');

    expect(listJobTitles()).toEqual(['Fix lights']);
  });
});

it('opens on the only year that has jobs', async () => {
  await openJobLog({jobs: [JOBS[0]]});

  expect(screen.getByRole('radio', {name: '2026'})).toBeChecked();
});

it('lists a job added in a second year', async () => {
  await openJobLog({jobs: [JOBS[0]]});
  await pressControl('Add job', 'Sam Reed');
  await fillFields({Title: 'Fix gutter'});

  await pressControl('Save job');

  expect(listJobTitles()).toEqual(['Fix gutter', 'Fix tap']);
});
