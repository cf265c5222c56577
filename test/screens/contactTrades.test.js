import {
  doublePressControl,
  emitTap,
  getControl,
  getTitle,
  listAlerts,
  listTradieNames,
  openContacts,
  pressControl,
  readCollection,
  suspendCalls,
} from '../support/app';

describe('the trade step', () => {
  let app;

  const importTradeIds = async () => {
    await pressControl('Import 2 tradies');
    return (await readCollection(app, 'tradies'))
      .filter(({sourceType}) => sourceType === 'contacts')
      .map(({tradeIds}) => tradeIds);
  };

  beforeEach(async () => {
    app = await openContacts();
    await pressControl('Aisha Karim', 'Dave Sparky', 'Next');
  });

  it('returns to the Directory with a count', async () => {
    await pressControl('Import 2 tradies');

    expect(listTradieNames()).toEqual([
      'Aisha Karim',
      'Dave Sparky',
      'Sam Reed',
    ]);
    expect(listAlerts()).toEqual(['2 tradies added']);
  });

  it('leaves a skipped contact Unassigned despite a suggestion', async () => {
    expect(await importTradeIds()).toEqual([[], []]);
  });

  it('applies a suggested trade in one tap', async () => {
    await pressControl('Set Dave Sparky to Electrician');

    expect(await importTradeIds()).toEqual([[], ['electrician']]);
  });

  it('sets one trade for all', async () => {
    await pressControl('Set one trade for all', 'Tiler');

    expect(await importTradeIds()).toEqual([['tiler'], ['tiler']]);
  });

  it('keeps a trade that is tapped again while its sheet closes', async () => {
    await pressControl('Set one trade for all');
    emitTap(getControl('Tiler'));

    await pressControl('Tiler');

    expect(await importTradeIds()).toEqual([['tiler'], ['tiler']]);
  });

  it('imports in one write on a double tap', async () => {
    await doublePressControl('Import 2 tradies');

    expect(app.asyncStorage.writeCount).toBe(1);
  });

  it('is busy during a slow write', async () => {
    suspendCalls(app.asyncStorage, 'setMany');

    await pressControl('Import 2 tradies');

    expect(getControl('Import 2 tradies')).toBeBusy();
  });

  it('ends on the Directory when a slow write ends after Back', async () => {
    const resumeWrites = suspendCalls(app.asyncStorage, 'setMany');
    await pressControl('Import 2 tradies', 'Back');

    await resumeWrites();

    expect(getTitle()).toBe('Pegboard');
  });

  it('keeps the chosen trades when the write fails', async () => {
    app.asyncStorage.shouldFailWrites = true;

    await pressControl('Set Dave Sparky to Electrician', 'Import 2 tradies');

    expect(listAlerts()).toEqual(["Couldn't save"]);
    expect(getControl('Remove Electrician from Dave Sparky')).toBeVisible();
  });
});

it('keeps an assigned trade after going back for another contact', async () => {
  await openContacts();
  await pressControl('Dave Sparky', 'Next', 'Set Dave Sparky to Electrician');

  await pressControl('Back', 'Aisha Karim', 'Next');

  expect(getControl('Remove Electrician from Dave Sparky')).toBeVisible();
});
