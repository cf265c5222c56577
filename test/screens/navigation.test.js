import {buildJob} from '~dev/samples/builders';
import {
  doublePressControl,
  getControl,
  getTitle,
  performSystemBack,
  pressControl,
  PRIYA,
  renderApp,
  SAM,
  suspendCalls,
} from '../support/app';

let app;

beforeEach(async () => {
  app = await renderApp({tradies: [SAM, PRIYA], jobs: [buildJob()]});
});

describe('system back', () => {
  it('returns to the previous screen', async () => {
    await pressControl('Settings', 'Trades');

    await performSystemBack();

    expect(getTitle()).toBe('Settings');
  });

  it('closes only an open sheet', async () => {
    await pressControl('Sam Reed', 'More actions');

    await performSystemBack();

    expect(getControl('Edit tradie')).toBeVisible();
  });

  it('cancels an open dialog', async () => {
    await pressControl('Sam Reed', 'More actions', 'Delete tradie');

    await performSystemBack();

    expect(getTitle()).toBe('Sam Reed');
  });
});

describe('a double tap', () => {
  it('on a row opens one screen', async () => {
    await doublePressControl('Sam Reed');
    await pressControl('Back');

    expect(getTitle()).toBe('Pegboard');
  });

  it('on Back closes one screen', async () => {
    await pressControl('Settings', 'Trades');

    await doublePressControl('Back');

    expect(getTitle()).toBe('Settings');
  });

  it('on Back stops at the Directory', async () => {
    await pressControl('Sam Reed');

    await doublePressControl('Back');

    expect(getTitle()).toBe('Pegboard');
  });

  it('on Cancel closes only the form', async () => {
    await pressControl('Sam Reed', 'Add job');

    await doublePressControl('Cancel');

    expect(getTitle()).toBe('Sam Reed');
  });

  it('opens one sheet', async () => {
    await doublePressControl('Add tradie');
    await pressControl('Manual');

    expect(getTitle()).toBe('New tradie');
  });

  it('opens one dialog', async () => {
    await pressControl('Settings');

    await doublePressControl('Currency symbol');
    await pressControl('Cancel');

    expect(getTitle()).toBe('Settings');
  });

  it("on a dialog's button confirms once", async () => {
    await pressControl('Sam Reed', 'Blocked drain', 'Delete job');

    await doublePressControl('Delete');

    expect(app.asyncStorage.writeCount).toBe(1);
  });
});

it('stays on the current screen when a slow deletion ends after Back', async () => {
  const resumeWrites = suspendCalls(app.asyncStorage, 'setMany');
  await pressControl('Sam Reed', 'More actions', 'Delete tradie', 'Delete');
  await pressControl('Back', 'Priya Nair');

  await resumeWrites();

  expect(getTitle()).toBe('Priya Nair');
});
