import {buildCollections, buildTrade} from '~dev/samples/builders';
import * as actions from '~redux/actions';
import {
  selectJobsLookup,
  selectJobSummary,
  selectReminder,
  selectTrades,
  selectTradesLookup,
} from '~redux/selectors/collections';
import {
  buildJobFields,
  getIds,
  LINKED_COLLECTIONS,
} from '../../support/store/records';
import {installFakeClock, launchWithData} from '../../support/store/testApp';

installFakeClock();

const [sam, jo] = LINKED_COLLECTIONS.tradies;

describe('selectTrades', () => {
  it('orders the trades by sortOrder', async () => {
    const customTrades = [
      buildTrade({id: 'b', sortOrder: 21}),
      buildTrade({id: 'a', name: 'Fencer', sortOrder: 20}),
    ];
    const app = await launchWithData(buildCollections({customTrades}));

    expect(getIds(app.selectValue(selectTrades)).slice(-3)).toEqual([
      'other',
      'a',
      'b',
    ]);
  });
});

describe('selectTradesLookup', () => {
  it.each([
    [
      ['glazier', 'plumber'],
      ['glazier', 'plumber'],
    ],
    [[], ['unassigned']],
    [['deleted'], ['unassigned']],
  ])('resolves %j to %j', async (tradeIds, expectedIds) => {
    const app = await launchWithData(LINKED_COLLECTIONS);

    expect(getIds(app.selectValue(selectTradesLookup)({tradeIds}))).toEqual(
      expectedIds,
    );
  });
});

describe('selectJobsLookup', () => {
  it('keeps the array of a tradie whose jobs did not change', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    const jobs = app.selectValue(selectJobsLookup)(jo);

    await app.commitChange(actions.deleteJob({id: 'drain'}));

    expect(app.selectValue(selectJobsLookup)(jo)).toBe(jobs);
  });
});

describe('selectJobSummary', () => {
  it.each([
    {
      change: actions.addJob({id: 'new', fields: buildJobFields()}),
      expected: 4.5,
    },
    {
      change: actions.addJob({id: 'new', fields: buildJobFields({rating: 3})}),
      expected: 4,
    },
    {
      change: actions.updateJob({id: 'heater', fields: {tradieId: 'jo'}}),
      expected: 4,
    },
    {change: actions.deleteJob({id: 'drain'}), expected: 5},
    {change: actions.deleteTradie({id: 'sam'}), expected: null},
  ])(
    'has the average $expected after $change.type',
    async ({change, expected}) => {
      const app = await launchWithData(LINKED_COLLECTIONS);
      app.selectValue(selectJobSummary, sam);

      await app.commitChange(change);

      expect(app.selectValue(selectJobSummary, sam).averageRating).toBe(
        expected,
      );
    },
  );
});

describe('selectReminder', () => {
  it.each([
    ['overdue', LINKED_COLLECTIONS.reminders[1]],
    ['deleted', undefined],
  ])('looks up the id %s', async (id, expected) => {
    const app = await launchWithData(LINKED_COLLECTIONS);

    expect(app.selectValue(selectReminder, id)).toEqual(expected);
  });
});
