import {act} from '@testing-library/react-native';

// Covers a sheet's closing animation and the frames that follow it.
const IDLE_STEP_MS = 100;
const IDLE_STEP_COUNT = 5;

export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Advances in steps, because React runs effects only when an `act` scope ends. */
export const waitForIdle = async () => {
  for (let step = 0; step < IDLE_STEP_COUNT; step += 1) {
    await advanceTime(IDLE_STEP_MS);
  }
};
