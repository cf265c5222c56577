import * as actions from '~redux/actions';
import {
  setQuery,
  setSortOrder,
  setTradeFilter,
} from '~redux/reducers/directorySlice';
import {
  selectDirectoryRows,
  selectSearchExcerpt,
} from '~redux/selectors/directory';
import {buildJobFields, LINKED_COLLECTIONS} from '../../support/store/records';
import {installFakeClock, launchWithData} from '../../support/store/testApp';

installFakeClock();

const launchWithOptions = async ({
  query = '',
  tradeFilter = [],
  sortOrder = 'name',
}) => {
  const app = await launchWithData(LINKED_COLLECTIONS);
  app.dispatch(setQuery(query));
  app.dispatch(setTradeFilter(tradeFilter));
  app.dispatch(setSortOrder(sortOrder));
  return app;
};

/** Returns the id of each tradie row and the title of each heading. */
const listRows = app =>
  app
    .selectValue(selectDirectoryRows)
    .map(({section, record}) => record?.id ?? section.title);

describe('selectDirectoryRows', () => {
  it.each([
    [{}, ['jo', 'sam']],
    [{sortOrder: 'rating'}, ['sam', 'jo']],
    [{sortOrder: 'lastJob'}, ['sam', 'jo']],
    [{sortOrder: 'trade'}, ['Plumber', 'sam', 'Glazier', 'jo', 'sam']],
    [{sortOrder: 'trade', tradeFilter: ['plumber']}, ['Plumber', 'sam']],
    [{tradeFilter: ['plumber']}, ['sam']],
    [{query: 'hot water'}, ['sam']],
    [{query: 'walsh', tradeFilter: ['plumber']}, []],
  ])('applies %j to give %j', async (options, expected) => {
    expect(listRows(await launchWithOptions(options))).toEqual(expected);
  });

  it('pins a new favourite', async () => {
    const app = await launchWithOptions({});

    await app.commitChange(
      actions.updateTradie({id: 'sam', fields: {isFavourite: true}}),
    );

    expect(listRows(app)).toEqual(['Favourites', 'sam', 'Everyone else', 'jo']);
  });

  it.each([
    actions.updateTradie({id: 'jo', fields: {notes: 'Skylight'}}),
    actions.addJob({
      id: 'new',
      fields: buildJobFields({tradieId: 'jo', title: 'Skylight'}),
    }),
    actions.updateJob({id: 'window', fields: {title: 'Skylight'}}),
    actions.renameTrade({id: 'glazier', name: 'Skylights'}),
  ])('searches the new text after $type', async change => {
    const app = await launchWithOptions({query: 'walsh skylight'});
    const rowsBefore = listRows(app);

    await app.commitChange(change);

    expect([rowsBefore, listRows(app)]).toEqual([[], ['jo']]);
  });

  it.each([
    actions.markReminderDone({id: 'overdue'}),
    actions.updateSettings({currencySymbol: '£'}),
    actions.deleteJob({id: 'drain'}),
  ])('returns the same rows after $type', async change => {
    const app = await launchWithOptions({});
    const rows = app.selectValue(selectDirectoryRows);

    await app.commitChange(change);

    expect(app.selectValue(selectDirectoryRows)).toBe(rows);
  });

  it('keeps the record of every other row when one tradie is saved', async () => {
    const app = await launchWithOptions({});
    const [joRow] = app.selectValue(selectDirectoryRows);

    await app.commitChange(
      actions.updateTradie({id: 'sam', fields: {notes: 'Tidy'}}),
    );

    expect(app.selectValue(selectDirectoryRows)[0].record).toBe(joRow.record);
  });
});

describe('selectSearchExcerpt', () => {
  it('explains the current query', async () => {
    const app = await launchWithOptions({query: 'hot water'});
    const [sam] = app.getCollections().tradies;

    expect(app.selectValue(selectSearchExcerpt, sam)).toMatchObject({
      field: 'job',
      job: {id: 'heater'},
    });
  });
});
