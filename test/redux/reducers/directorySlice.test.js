import * as actions from '~redux/actions';
import {
  clearFilters,
  setQuery,
  setSortOrder,
  setTradeFilter,
} from '~redux/reducers/directorySlice';
import {
  buildTradieFields,
  LINKED_COLLECTIONS,
} from '../../support/store/records';
import {installFakeClock, launchWithData} from '../../support/store/testApp';

installFakeClock();

const CLEARED_OPTIONS = {query: '', tradeFilter: [], sortOrder: 'rating'};

const selectOptions = state => state.directory;

const launchFiltered = async () => {
  const app = await launchWithData(LINKED_COLLECTIONS);
  app.dispatch(setQuery('sam'));
  app.dispatch(setTradeFilter(['plumber', 'glazier']));
  app.dispatch(setSortOrder('rating'));
  return app;
};

describe('the Directory options', () => {
  it('keep the sort order when the filters are cleared', async () => {
    const app = await launchFiltered();

    app.dispatch(clearFilters());

    expect(app.selectValue(selectOptions)).toEqual(CLEARED_OPTIONS);
  });

  it('lose only a deleted trade', async () => {
    const app = await launchFiltered();

    await app.commitChange(actions.deleteTrade({id: 'glazier'}));

    expect(app.selectValue(selectOptions)).toMatchObject({
      query: 'sam',
      tradeFilter: ['plumber'],
    });
  });

  it.each([
    actions.addTradies([{id: 'new', ...buildTradieFields()}]),
    actions.mergeBackup(LINKED_COLLECTIONS),
    actions.replaceCollections(LINKED_COLLECTIONS),
  ])('lose the search and filter after $type', async change => {
    const app = await launchFiltered();

    await app.commitChange(change);

    expect(app.selectValue(selectOptions)).toEqual(CLEARED_OPTIONS);
  });
});
