import {addDays} from 'date-fns/addDays';
import fc from 'fast-check';
import {syncNotifications} from '~redux/thunks/notifications';
import {createStorageService} from '~services/storageService';
import {assertAsyncProperty} from '../arbitraries';
import {LINKED_COLLECTIONS} from './records';
import {createDevice, flushPromises, launchApp, NOW} from './testApp';
import {backupArbitrary, buildChange, userActionArbitrary} from './userActions';

const writeOutcomeArbitrary = fc.oneof(
  {arbitrary: fc.constantFrom('success', 'slowSuccess'), weight: 12},
  {arbitrary: fc.constant('failure'), weight: 3},
  {arbitrary: fc.constantFrom('crashBefore', 'crashAfter'), weight: 1},
);

const stepArbitrary = fc.record({
  elapsedDays: fc.constantFrom(0, 0, 2, 40),
  userActions: fc.array(userActionArbitrary, {minLength: 2, maxLength: 6}),
  writeOutcomes: fc.array(writeOutcomeArbitrary, {maxLength: 6}),
  shouldRestart: fc.boolean(),
});

/** Returns storage whose writes take their outcomes from `faults.writeOutcomes`. */
const createFaultyStorage = (asyncStorage, faults) => {
  // A killed process never observes the end of its write.
  const crashProcess = () => new Promise(() => faults.onCrash());
  const writers = {
    success: entries => asyncStorage.setMany(entries),
    slowSuccess: entries =>
      flushPromises().then(() => asyncStorage.setMany(entries)),
    failure: () => Promise.reject(new Error('Write failed')),
    crashBefore: crashProcess,
    crashAfter: entries => asyncStorage.setMany(entries).then(crashProcess),
  };
  return createStorageService({
    ...asyncStorage,
    setMany: entries =>
      writers[faults.writeOutcomes.shift() ?? 'success'](entries),
  });
};

/** Dispatches `changes` at once, and resolves when all settle or the process crashes. */
const commitConcurrently = async (app, changes, faults) => {
  const confirmedChanges = [];
  let settledCount = 0;
  const crash = new Promise(resolve => {
    faults.onCrash = resolve;
  });
  const commits = changes.map(async change => {
    try {
      await app.commitChange(change);
      confirmedChanges.push(change);
    } finally {
      settledCount += 1;
    }
  });
  await Promise.race([Promise.allSettled(commits), crash]);
  await flushPromises();
  return {confirmedChanges, interruptedChange: changes[settledCount]};
};

const runSteps = async (steps, backup, assertStep) => {
  jest.setSystemTime(NOW);
  const faults = {};
  const device = await createDevice(LINKED_COLLECTIONS);
  device.storage = createFaultyStorage(device.asyncStorage, faults);
  let app = await launchApp(device);

  for (const [stepIndex, step] of steps.entries()) {
    // The app returns to the foreground.
    jest.setSystemTime(addDays(new Date(), step.elapsedDays));
    app.dispatch(syncNotifications());

    const collections = app.getCollections();
    const changes = step.userActions
      .map((userAction, index) =>
        buildChange(userAction, {
          collections,
          backup,
          id: `${stepIndex}.${index}`,
        }),
      )
      .filter(Boolean);
    faults.writeOutcomes = [...step.writeOutcomes];
    const outcome = await commitConcurrently(app, changes, faults);
    if (step.shouldRestart || outcome.interruptedChange) {
      app = await launchApp(device);
    }
    await assertStep({
      app,
      previousCollections: collections,
      ...outcome,
    });
  }
};

/**
 * Runs random sequences of concurrent actions, write failures, crashes and
 * restarts. After each step, calls `assertStep({app, previousCollections,
 * confirmedChanges, interruptedChange})`.
 */
export const assertAfterEveryStep = assertStep =>
  assertAsyncProperty(
    fc.array(stepArbitrary, {minLength: 3, maxLength: 10}),
    backupArbitrary,
    (steps, backup) => runSteps(steps, backup, assertStep),
  );
