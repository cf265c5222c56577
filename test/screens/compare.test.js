import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {buildJob, buildTradie} from '~dev/samples/builders';
import {
  fillFields,
  getControl,
  listLabels,
  performSystemBack,
  pressControl,
  PRIYA,
  renderApp,
  SAM,
} from '../support/app';

const tradies = [
  SAM,
  PRIYA,
  buildTradie({name: 'Tom Walsh'}),
  buildTradie({name: 'Zac Ford'}),
];
const jobs = [
  buildJob({
    date: '2026-02-01',
    costCents: 10000,
    rating: 4,
    qualityNote: 'Late',
  }),
  buildJob({
    date: '2026-08-01',
    costCents: 30000,
    rating: 5,
    qualityNote: 'Tidy',
  }),
  buildJob({date: '2026-11-01'}),
  buildJob({tradieId: 'priya', rating: 3}),
];

let app;

beforeEach(async () => {
  app = await renderApp({tradies, jobs});
  await pressControl('Compare', 'Sam Reed');
});

describe('selection', () => {
  it('needs at least two tradies', () => {
    expect(getControl('Choose 2 or 3')).toBeDisabled();
  });

  it('allows at most three tradies', async () => {
    await pressControl('Priya Nair', 'Tom Walsh');

    expect(getControl('Zac Ford')).toBeDisabled();
  });

  it('survives a search', async () => {
    await fillFields({'Search tradies': 'priya'});

    await pressControl('Priya Nair', 'Compare 2 tradies');

    expect(listLabels(/^Open /)).toEqual(['Open Sam Reed', 'Open Priya Nair']);
  });

  it('ends on Cancel', async () => {
    await pressControl('Cancel');

    expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
  });

  it('ends on leaving the Directory', async () => {
    await pressControl('Settings', 'Back');

    expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
  });

  if (Platform.OS === 'android') {
    it('ends on the back button', async () => {
      await performSystemBack();

      expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
    });
  }
});

describe('the comparison', () => {
  beforeEach(() =>
    pressControl('Priya Nair', 'Tom Walsh', 'Compare 3 tradies'),
  );

  it("shows a tradie's figures, averaging only the jobs with a cost", () => {
    expect(listLabels(/^Sam Reed, /)).toEqual([
      'Sam Reed, Your rating, 4.5, 2 ratings, highest',
      'Sam Reed, Jobs, 3',
      'Sam Reed, Average job cost, $200.00',
      'Sam Reed, Total spent, $400.00',
      'Sam Reed, Last job, Nov 2026',
      'Sam Reed, Latest quality note, Tidy',
    ]);
  });

  it('shows no rating for a tradie with no jobs', () => {
    expect(getControl('Tom Walsh, Your rating, none')).toBeVisible();
  });

  it('calls a tradie', async () => {
    await pressControl('Call Priya Nair');

    expect(app.links.openedUrls).toEqual(['tel:0400000222']);
  });

  it('disables Call for a tradie with no phone', () => {
    expect(getControl('Call Tom Walsh')).toBeDisabled();
  });

  it('drops a tradie who is deleted', async () => {
    await pressControl(
      'Open Tom Walsh',
      'More actions',
      'Delete tradie',
      'Delete',
    );

    expect(listLabels(/^Open /)).toEqual(['Open Sam Reed', 'Open Priya Nair']);
  });
});

it('keeps the selection on return from Compare', async () => {
  await pressControl('Priya Nair', 'Compare 2 tradies', 'Back');

  expect(getControl('Priya Nair')).toBeChecked();
});

it('ends the selection on a visit to another screen', async () => {
  await pressControl('Settings', 'Back');

  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});
