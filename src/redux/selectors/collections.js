import {indexById} from '~domain/grouping';
import {groupJobsByTradieId, summarizeJobs} from '~domain/jobs';
import {
  countTradiesByTrade,
  getEffectiveTradeIds,
  UNASSIGNED_TRADE,
} from '~domain/trades';
import {createSelector} from './createSelector';

const NO_JOBS = [];

export const selectCollections = state => state.collections;
export const selectTradies = state => state.collections.tradies;
export const selectJobs = state => state.collections.jobs;
export const selectReminders = state => state.collections.reminders;
export const selectSettings = state => state.collections.settings;

export const selectTrades = createSelector(
  [state => state.collections.trades],
  trades => [...trades].sort((left, right) => left.sortOrder - right.sortOrder),
);

export const selectTradesWithUnassigned = createSelector(
  [selectTrades],
  trades => [...trades, UNASSIGNED_TRADE],
);

export const selectTradiesById = createSelector([selectTradies], indexById);

export const selectTradieCountsByTrade = createSelector(
  [selectTradies],
  countTradiesByTrade,
);

/** Returns `getTrades(tradie)`, which gives `[UNASSIGNED_TRADE]` for a tradie with none. */
export const selectTradesLookup = createSelector(
  [selectTradesWithUnassigned],
  trades => {
    const tradesById = indexById(trades);
    // A list row can render once with its old tradie after a trade is deleted.
    return tradie =>
      getEffectiveTradeIds(tradie).map(
        id => tradesById.get(id) ?? UNASSIGNED_TRADE,
      );
  },
);

/** Returns `getJobs(tradie)`, which gives the tradie's jobs in stored order. */
export const selectJobsLookup = createSelector([selectJobs], jobs => {
  const jobsByTradieId = groupJobsByTradieId(jobs);
  return tradie => jobsByTradieId.get(tradie.id) ?? NO_JOBS;
});

export const selectJobSummary = (state, tradie) =>
  summarizeJobs(selectJobsLookup(state)(tradie));

export const selectReminder = (state, reminderId) =>
  selectReminders(state).find(({id}) => id === reminderId);
