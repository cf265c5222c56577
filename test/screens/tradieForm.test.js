import {
  doublePressControl,
  fillFields,
  getControl,
  getTitle,
  listAlerts,
  listLabels,
  pressControl,
  queryControl,
  readCollection,
  renderApp,
  SAM,
} from '../support/app';

let app;

const readLastTradie = async () => (await readCollection(app, 'tradies')).pop();

beforeEach(async () => {
  app = await renderApp({tradies: [SAM]});
});

describe('a new tradie', () => {
  beforeEach(async () => {
    await pressControl('Add tradie', 'Manual');
    await fillFields({Name: 'Tom Walsh'});
  });

  it('is stored with every field', async () => {
    await fillFields({
      'Business name': 'Walsh Tiling',
      Phone: ' 02 5550 1234 ',
      Email: 'tom@walsh.example',
      Website: 'walsh.example',
      'Suburb or address': 'Newtown',
      Notes: 'Cash only',
    });
    await pressControl('Phone type', 'Work', 'Save tradie');

    expect(await readLastTradie()).toMatchObject({
      name: 'Tom Walsh',
      businessName: 'Walsh Tiling',
      phones: [{label: 'Work', number: '02 5550 1234'}],
      email: 'tom@walsh.example',
      website: 'https://walsh.example',
      address: 'Newtown',
      notes: 'Cash only',
      sourceType: 'manual',
    });
  });

  it('shows an error for each invalid field and is not stored', async () => {
    await fillFields({
      Name: ' ',
      Email: 'tom@',
      Website: 'ftp://walsh.example',
    });

    await pressControl('Save tradie');

    expect(listAlerts()).toEqual([
      'Name is required',
      'Enter an email like name@example.com',
      'Enter a web address like example.com',
    ]);
    expect(app.asyncStorage.writeCount).toBe(0);
  });

  it('loses an error once the field is corrected', async () => {
    await fillFields({Email: 'tom@'});
    await pressControl('Save tradie');

    await fillFields({Email: 'tom@walsh.example'});

    expect(listAlerts()).toEqual([]);
  });

  it('takes at most three phones', async () => {
    await pressControl('Add another phone', 'Add another phone');

    expect(getControl('Phone 3')).toBeVisible();
    expect(queryControl('Add another phone')).not.toBeOnTheScreen();
  });

  it('gets no fourth phone from a double tap', async () => {
    await pressControl('Add another phone');

    await doublePressControl('Add another phone');

    expect(queryControl('Phone 4')).not.toBeOnTheScreen();
  });

  it('keeps the second phone when the first is removed', async () => {
    await pressControl('Add another phone');
    await fillFields({Phone: '0400 000 333', 'Phone 2': '0400 000 444'});

    await pressControl('Remove phone', 'Save tradie');

    expect(await readLastTradie()).toMatchObject({
      phones: [{number: '0400 000 444'}],
    });
  });

  it('keeps the chosen trades that were not removed', async () => {
    await pressControl('Choose trades', 'Tiler', 'Painter', 'Builder', 'Done');

    await pressControl('Remove Painter', 'Save tradie');

    expect(await readLastTradie()).toMatchObject({
      tradeIds: ['tiler', 'builder'],
    });
  });

  it('adds a custom trade to those already chosen', async () => {
    await pressControl('Choose trades', 'Tiler', 'Add custom trade');
    await fillFields({'Trade name': 'Glazier'});

    await pressControl('Save');

    expect(listLabels(/^Remove /)).toEqual(['Remove Tiler', 'Remove Glazier']);
  });

  describe('with the international form of a saved number', () => {
    beforeEach(async () => {
      await fillFields({Phone: '+61 400 000 111'});
      await pressControl('Save tradie');
    });

    it('is stored on "Save anyway"', async () => {
      await pressControl('Save anyway');

      expect(await readLastTradie()).toMatchObject({name: 'Tom Walsh'});
    });

    it('is not stored on "Open existing"', async () => {
      await pressControl('Open existing');

      expect(getTitle()).toBe('Sam Reed');
      expect(app.asyncStorage.writeCount).toBe(0);
    });

    it('is still in the form after viewing the existing tradie', async () => {
      await pressControl('Open existing', 'Back');

      expect(getControl('Name')).toHaveDisplayValue('Tom Walsh');
    });

    it('can be corrected after "Keep editing"', async () => {
      await pressControl('Keep editing');
      await fillFields({Phone: '0400 000 333'});

      await pressControl('Save tradie');

      expect(getTitle()).toBe('Tom Walsh');
    });
  });
});

describe('an edited tradie', () => {
  it('returns to Detail with the change', async () => {
    await pressControl('Sam Reed', 'Edit tradie');
    await fillFields({Name: 'Samuel Reed'});

    await pressControl('Save tradie');

    expect(getTitle()).toBe('Samuel Reed');
  });

  it('keeps the fields that were not edited', async () => {
    await pressControl('Sam Reed', 'Favourite', 'Edit tradie');
    await fillFields({Notes: 'Cash only'});

    await pressControl('Save tradie');

    expect(await readLastTradie()).toEqual({
      ...SAM,
      isFavourite: true,
      notes: 'Cash only',
      updatedAt: expect.any(String),
    });
  });
});
