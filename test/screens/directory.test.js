import {screen, within} from '@testing-library/react-native';
import {buildJob, buildReminder, buildTradie} from '~dev/samples/builders';
import {
  fillFields,
  getControl,
  getTitle,
  listHeadings,
  listLabels,
  listTradieNames,
  pressControl,
  PRIYA,
  renderApp,
  restartApp,
  SAM,
} from '../support/app';

const searchDirectory = query => fillFields({'Search tradies': query});

describe('rows', () => {
  it('are sorted by name, ignoring case and accents', async () => {
    await renderApp({
      tradies: ['Zac', 'Eve', 'Émile', 'adam'].map(name => buildTradie({name})),
    });

    expect(listTradieNames()).toEqual(['adam', 'Émile', 'Eve', 'Zac']);
  });

  it('show the business, trade, average rating and last job date', async () => {
    await renderApp({
      tradies: [{...SAM, businessName: 'Reed & Sons'}],
      jobs: [
        buildJob({date: '2026-11-02', rating: 4}),
        buildJob({date: '2026-03-15', rating: 5}),
      ],
    });

    ['Reed & Sons', 'Plumber', '4.5', '2 Nov 2026'].forEach(text =>
      expect(within(getControl('Sam Reed')).getByText(text)).toBeVisible(),
    );
  });

  it('call the tradie in one tap', async () => {
    const app = await renderApp({tradies: [SAM]});

    await pressControl('Call Sam Reed');

    expect(app.links.openedUrls).toEqual(['tel:0400000111']);
  });
});

describe('search', () => {
  it('lists only the matching tradies', async () => {
    await renderApp({tradies: [SAM, buildTradie({name: 'Zoë Núñez'})]});

    await searchDirectory('nunez zoe');

    expect(listTradieNames()).toEqual(['Zoë Núñez']);
  });

  it('shows the note that matched', async () => {
    await renderApp({tradies: [{...SAM, notes: 'Recommended by Jo'}]});

    await searchDirectory('recommended');

    expect(screen.getByText('Recommended by Jo')).toBeVisible();
  });

  it('shows the job that matched, with its warranty', async () => {
    const job = buildJob({
      title: 'Hot water system',
      warrantyEndDate: '2030-01-04',
    });
    await renderApp({tradies: [SAM], jobs: [job]});

    await searchDirectory('hot water');

    expect(screen.getByText('Hot water system')).toBeVisible();
    expect(screen.getByText('Under warranty until 4 Jan 2030')).toBeVisible();
  });

  it('lists everyone again once cleared', async () => {
    await renderApp({tradies: [SAM, PRIYA]});
    await searchDirectory('sam');

    await pressControl('Clear search');

    expect(listTradieNames()).toEqual(['Priya Nair', 'Sam Reed']);
  });

  it('offers to clear the query and the filter when nothing matches', async () => {
    await renderApp({tradies: [SAM, PRIYA]});
    await pressControl('Filter by trade', 'Plumber', 'Show 1 tradie');
    await searchDirectory('priya');

    await pressControl('Show all tradies');

    expect(listTradieNames()).toEqual(['Priya Nair', 'Sam Reed']);
  });
});

describe('the trade filter', () => {
  beforeEach(async () => {
    await renderApp({tradies: [SAM, PRIYA, buildTradie({name: 'Tom Walsh'})]});
    await pressControl('Filter by trade');
  });

  it('counts the tradies of each trade, including Unassigned', () => {
    expect(listLabels(/, 1 tradie$/)).toEqual([
      'Plumber, 1 tradie',
      'Electrician, 1 tradie',
      'Unassigned, 1 tradie',
    ]);
  });

  it('lists the tradies of any selected trade', async () => {
    await pressControl('Plumber', 'Unassigned', 'Show 2 tradies');

    expect(listTradieNames()).toEqual(['Sam Reed', 'Tom Walsh']);
  });

  it('drops a trade when its chip is tapped', async () => {
    await pressControl('Plumber', 'Unassigned', 'Close');

    await pressControl('Remove Plumber filter');

    expect(listTradieNames()).toEqual(['Tom Walsh']);
  });
});

describe('sorting', () => {
  beforeEach(async () => {
    await renderApp({
      tradies: [SAM, PRIYA, buildTradie({name: 'Adam Lee'})],
      jobs: [
        buildJob({tradieId: 'sam', date: '2026-01-10', rating: 5}),
        buildJob({tradieId: 'priya', date: '2026-12-10', rating: 3}),
      ],
    });
    await pressControl('Sort by Name');
  });

  it.each([
    ['Rating', ['Sam Reed', 'Priya Nair', 'Adam Lee']],
    ['Last job', ['Priya Nair', 'Sam Reed', 'Adam Lee']],
  ])('by %s puts missing values last', async (sortLabel, expectedNames) => {
    await pressControl(sortLabel);

    expect(listTradieNames()).toEqual(expectedNames);
  });

  it('by Trade groups the tradies under headings', async () => {
    await pressControl('Trade');

    expect(listHeadings()).toEqual([
      'Pegboard',
      'Plumber',
      'Electrician',
      'Unassigned',
    ]);
  });
});

describe('a favourite', () => {
  it('is pinned at the top, also after a restart', async () => {
    const app = await renderApp({tradies: [SAM, PRIYA]});

    await pressControl('Sam Reed', 'Favourite');
    await restartApp(app);

    expect(listTradieNames()).toEqual(['Sam Reed', 'Priya Nair']);
  });

  it('returns to its sorted position once removed', async () => {
    await renderApp({tradies: [{...SAM, isFavourite: true}, PRIYA]});

    await pressControl('Sam Reed', 'Favourite', 'Back');

    expect(listTradieNames()).toEqual(['Priya Nair', 'Sam Reed']);
  });
});

describe('overdue reminders', () => {
  beforeEach(() =>
    renderApp({
      tradies: [SAM],
      reminders: [
        buildReminder({title: 'Gutter clean', dueAt: '2027-01-08T09:00:00'}),
        buildReminder({title: 'Pool service', dueAt: '2027-01-04T09:00:00'}),
        buildReminder({dueAt: '2027-03-10T09:00:00'}),
      ],
    }),
  );

  it('are counted on the bell', () => {
    expect(getControl('Reminders')).toHaveAccessibleName(
      'Reminders, 2 overdue',
    );
  });

  it('have a banner for the most urgent one, which opens Reminders', async () => {
    await pressControl('Pool service is 5 days overdue');

    expect(getTitle()).toBe('Reminders');
  });
});
