import {screen} from '@testing-library/react-native';
import {buildTrade} from '~dev/samples/builders';
import {
  doublePressControl,
  fillFields,
  getControl,
  listAlerts,
  listLabels,
  listTradieNames,
  pressControl,
  PRIYA,
  renderApp,
  SAM,
} from '../support/app';

let app;

const openTrades = () => pressControl('Settings', 'Trades');

const saveTradeName = async name => {
  await fillFields({'Trade name': name});
  await pressControl('Save');
};

beforeEach(async () => {
  app = await renderApp({
    customTrades: [buildTrade({id: 'glazier', name: 'Glazier'})],
    tradies: [
      {...SAM, tradeIds: ['plumber', 'glazier']},
      {...PRIYA, tradeIds: ['glazier']},
    ],
  });
});

describe('the Trades screen', () => {
  beforeEach(openTrades);

  it('counts the tradies in each trade', () => {
    expect(listLabels(/^(Glazier|Plumber|Tiler), /)).toEqual([
      'Glazier, 2 tradies',
      'Plumber, 1 tradie',
      'Tiler, 0 tradies',
    ]);
  });

  it('has no actions for a built-in trade', () => {
    expect(
      screen.queryByRole('button', {name: /Plumber/}),
    ).not.toBeOnTheScreen();
  });

  it('adds a custom trade', async () => {
    await pressControl('Add trade');

    await saveTradeName(' Arborist ');

    expect(getControl('Arborist, 0 tradies')).toBeVisible();
  });

  it('adds one trade on a double tap', async () => {
    await pressControl('Add trade');
    await fillFields({'Trade name': 'Arborist'});

    await doublePressControl('Save');

    expect(listLabels(/^Arborist/)).toHaveLength(1);
  });

  it.each([
    [' pLUMBER ', 'You already have that trade'],
    ['unassigned', '“Unassigned” is kept for tradies with no trade'],
  ])('rejects the name "%s"', async (name, expectedError) => {
    await pressControl('Add trade');

    await saveTradeName(name);

    expect(listAlerts()).toEqual([expectedError]);
  });

  it('keeps the typed name when the write fails', async () => {
    app.asyncStorage.shouldFailWrites = true;
    await pressControl('Add trade');

    await saveTradeName('Arborist');

    expect(listAlerts()).toEqual(["Couldn't save"]);
    expect(getControl('Trade name')).toHaveDisplayValue('Arborist');
  });

  it.each(['Glass repair', 'GLAZIER'])('renames Glazier to %s', async name => {
    await pressControl('Glazier', 'Rename');

    await saveTradeName(name);

    expect(getControl(`${name}, 2 tradies`)).toBeVisible();
  });

  it('says how many tradies a deletion affects', async () => {
    await pressControl('Glazier', 'Delete');

    expect(screen.getByText(/removed from 2 tradies/)).toBeVisible();
  });

  it('removes a deleted trade from its tradies', async () => {
    await pressControl('Glazier', 'Delete', 'Delete trade', 'Back', 'Back');

    expect(listLabels(/no jobs yet/)).toEqual([
      'Priya Nair, Unassigned, no jobs yet',
      'Sam Reed, Plumber, no jobs yet',
    ]);
  });
});

it('removes a deleted trade from the active filter', async () => {
  await pressControl('Filter by trade', 'Glazier', 'Close');
  await openTrades();

  await pressControl('Glazier', 'Delete', 'Delete trade', 'Back', 'Back');

  expect(listTradieNames()).toEqual(['Priya Nair', 'Sam Reed']);
});
