import {generateCollections} from '~dev/samples/generateCollections';
import {sumTotalCents} from '~domain/jobLog';
import * as actions from '~redux/actions';
import {
  selectJobLog,
  selectJobYears,
  selectSiteNames,
} from '~redux/selectors/jobLog';
import {getIds, LINKED_COLLECTIONS} from '../../support/store/records';
import {
  installFakeClock,
  launchWithData,
  NOW,
} from '../../support/store/testApp';

installFakeClock();

const getLog = (app, filters) =>
  app.selectValue(selectJobLog, {
    year: null,
    siteName: null,
    query: '',
    ...filters,
  });

const listJobIds = (app, filters) =>
  getLog(app, filters).months.flatMap(({jobs}) => getIds(jobs));

describe('selectJobLog', () => {
  it.each([
    [{}, ['heater', 'window', 'drain']],
    [{year: '2026'}, ['window', 'drain']],
    [{siteName: 'Flat'}, ['heater', 'window']],
    [{year: '2026', siteName: 'Flat'}, ['window']],
    [{query: 'water hot'}, ['heater']],
    [{query: 'reed flat'}, ['heater']],
    [{query: 'plumber', year: '2026'}, ['drain']],
  ])('applies %j to give %j', async (filters, expectedIds) => {
    const app = await launchWithData(LINKED_COLLECTIONS);

    expect(listJobIds(app, filters)).toEqual(expectedIds);
  });

  it('counts a job under the first trade of its tradie', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);

    expect(getLog(app).tradeTotals).toMatchObject([
      {trade: {id: 'glazier'}, totalCents: 30000},
      {trade: {id: 'plumber'}, totalCents: 20050},
    ]);
  });

  it('counts a job under Unassigned after its trade is deleted', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    getLog(app);

    await app.commitChange(actions.deleteTrade({id: 'glazier'}));

    expect(getLog(app).tradeTotals[0].trade.id).toBe('unassigned');
  });

  it.each([
    actions.updateJob({id: 'window', fields: {description: 'Skylight'}}),
    actions.updateJob({id: 'window', fields: {qualityNote: 'Skylight'}}),
    actions.updateTradie({id: 'jo', fields: {businessName: 'Skylight Co'}}),
    actions.renameTrade({id: 'glazier', name: 'Skylights'}),
  ])('searches the new text after $type', async change => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    const filters = {query: 'skylight'};
    const idsBefore = listJobIds(app, filters);

    await app.commitChange(change);

    expect([idsBefore, listJobIds(app, filters)]).toEqual([[], ['window']]);
  });

  it.each([{}, {year: '2025'}, {query: 'repair'}])(
    'has subtotals that add up to the total for %j',
    async filters => {
      const app = await launchWithData(
        generateCollections({tradieCount: 50, now: NOW}),
      );

      const log = getLog(app, filters);

      expect(log.totalCents).toBeGreaterThan(0);
      expect(sumTotalCents(log.tradeTotals)).toBe(log.totalCents);
      expect(sumTotalCents(log.periodTotals)).toBe(log.totalCents);
    },
  );
});

describe('selectJobYears', () => {
  it('lists the newest year first', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);

    expect(app.selectValue(selectJobYears)).toEqual(['2027', '2026']);
  });
});

describe('selectSiteNames', () => {
  it('lists the most recently used site first', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);

    await app.commitChange(
      actions.updateJob({id: 'drain', fields: {siteName: 'Cabin'}}),
    );

    expect(app.selectValue(selectSiteNames)).toEqual(['Flat', 'Cabin']);
  });
});
