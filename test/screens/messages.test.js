import {buildReminder} from '~dev/samples/builders';
import {
  advanceTime,
  getControl,
  listAlerts,
  listAnnouncements,
  pressControl,
  renderApp,
  SAM,
} from '../support/app';

let app;

beforeEach(async () => {
  app = await renderApp({
    tradies: [SAM],
    reminders: [buildReminder({title: 'Mow', tradieId: 'sam'})],
  });
  await pressControl('Sam Reed');
});

describe('a screen reader announces', () => {
  it('a toast', async () => {
    await pressControl('Favourite');

    expect(listAnnouncements()).toEqual([
      'Pinned to the top of your directory',
    ]);
  });

  it('each repeat of a failed write', async () => {
    app.asyncStorage.shouldFailWrites = true;

    await pressControl('Favourite', 'Favourite');

    expect(listAnnouncements()).toEqual(["Couldn't save", "Couldn't save"]);
  });

  it('a field error', async () => {
    await pressControl('Add job', 'Save job');

    expect(listAnnouncements()).toEqual(['Title is required']);
  });

  it('a dialog', async () => {
    await pressControl('More actions', 'Delete tradie');

    expect(listAnnouncements()).toEqual(['Delete Sam Reed?']);
  });
});

describe('a toast', () => {
  it('disappears after four seconds', async () => {
    await pressControl('Favourite');

    await advanceTime(4000);

    expect(listAlerts()).toEqual([]);
  });

  it('stays longer when it has an action', async () => {
    await pressControl('Mark Mow done');

    await advanceTime(8000);

    expect(getControl('Undo')).toBeVisible();
  });

  it('can be dismissed', async () => {
    await pressControl('Mark Mow done', 'Dismiss message');

    expect(listAlerts()).toEqual([]);
  });
});
