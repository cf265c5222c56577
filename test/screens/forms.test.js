import {
  doublePressControl,
  fillFields,
  getControl,
  getTitle,
  listAlerts,
  listHeadings,
  listTradieNames,
  performSystemBack,
  pressControl,
  renderApp,
  SAM,
  suspendCalls,
} from '../support/app';

describe.each([
  {openLabel: 'Edit tradie', fieldLabel: 'Notes', saveLabel: 'Save tradie'},
  {openLabel: 'Add job', fieldLabel: 'Title', saveLabel: 'Save job'},
  {openLabel: 'Add reminder', fieldLabel: 'Title', saveLabel: 'Save reminder'},
])('$openLabel', ({openLabel, fieldLabel, saveLabel}) => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      tradies: [SAM],
      settings: {hasSeenHibernationNotice: true},
    });
    await pressControl('Sam Reed', openLabel);
  });

  it('closes on system back while unchanged', async () => {
    await performSystemBack();

    expect(getTitle()).toBe('Sam Reed');
  });

  describe('once changed', () => {
    beforeEach(() => fillFields({[fieldLabel]: 'Hot water'}));

    it('discards on Cancel without asking', async () => {
      await pressControl('Cancel');

      expect(getTitle()).toBe('Sam Reed');
      expect(app.asyncStorage.writeCount).toBe(0);
    });

    it('closes after system back and "Discard"', async () => {
      await performSystemBack();
      await pressControl('Discard');

      expect(getTitle()).toBe('Sam Reed');
    });

    it('keeps the input after the close button and "Keep editing"', async () => {
      await pressControl('Close form', 'Keep editing');

      expect(getControl(fieldLabel)).toHaveDisplayValue('Hot water');
    });

    it('saves once on a double tap', async () => {
      await doublePressControl(saveLabel);

      expect(app.asyncStorage.writeCount).toBe(1);
      expect(getTitle()).toBe('Sam Reed');
    });

    it('reports a failed write and keeps the input', async () => {
      app.asyncStorage.shouldFailWrites = true;

      await pressControl(saveLabel);

      expect(listAlerts()).toEqual(["Couldn't save"]);
      expect(getControl(fieldLabel)).toHaveDisplayValue('Hot water');
    });
  });
});

describe('New tradie', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await pressControl('Manual');
    await fillFields({Name: 'Tom Walsh'});
  });

  it('adds one tradie on a double tap', async () => {
    await doublePressControl('Save tradie');
    await pressControl('Back');

    expect(listTradieNames()).toEqual(['Tom Walsh']);
  });

  it('is busy during a slow write', async () => {
    suspendCalls(app.asyncStorage, 'setMany');

    await pressControl('Save tradie');

    expect(getControl('Save tradie')).toBeBusy();
  });

  it('lists no tradie after a failed write', async () => {
    app.asyncStorage.shouldFailWrites = true;

    await pressControl('Save tradie', 'Cancel');

    expect(listHeadings()).toContain('No tradies yet');
  });

  it('saves and removes the error when a retry succeeds', async () => {
    app.asyncStorage.shouldFailWrites = true;
    await pressControl('Save tradie');
    app.asyncStorage.shouldFailWrites = false;

    await pressControl('Save tradie');

    expect(getTitle()).toBe('Tom Walsh');
    expect(listAlerts()).toEqual([]);
  });

  it.each(['Cancel', 'Close form'])(
    'ignores %s during a slow write, which cannot be discarded',
    async label => {
      const resumeWrites = suspendCalls(app.asyncStorage, 'setMany');

      await pressControl('Save tradie', label);
      await resumeWrites();

      expect(getTitle()).toBe('Tom Walsh');
    },
  );
});
