import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectJobs} from '~redux/selectors/collections';
import {
  selectJobLog,
  selectJobSearchLookup,
  selectJobYears,
  selectSiteNames,
} from '~redux/selectors/jobLog';
import {forEachInBatches} from '~utils/scheduling';
import {flattenSections} from '~utils/sections';
import useDebouncedValue from './useDebouncedValue';

const SEARCH_DELAY_MS = 100;
const NO_FILTERS = {year: null, siteName: null, query: ''};

const useJobLog = () => {
  const years = useSelector(selectJobYears);
  const [chosenFilters, setChosenFilters] = useState({});
  // With one year of jobs, the chart for All time would be a single bar.
  const defaultYear = years.length === 1 ? years[0] : null;
  const filters = {...NO_FILTERS, year: defaultYear, ...chosenFilters};
  // Typing does not wait for the totals. useDeferredValue is unsafe here, because
  // FlashList changes its layout during a render that may not be committed yet.
  const query = useDebouncedValue(filters.query, SEARCH_DELAY_MS);
  const {year, siteName} = filters;
  const appliedFilters = useMemo(
    () => ({year, siteName, query}),
    [year, siteName, query],
  );
  const log = useSelector(state => selectJobLog(state, appliedFilters));
  const jobs = useSelector(selectJobs);
  const getSearchText = useSelector(selectJobSearchLookup);

  // Fills the search cache in the background, ahead of the first keystroke.
  useEffect(() => forEachInBatches(jobs, getSearchText), [jobs, getSearchText]);

  const rows = useMemo(
    () =>
      flattenSections(
        log.months.map(({month, jobs: records, totalCents}) => ({
          id: month,
          title: month,
          records,
          totalCents,
        })),
      ),
    [log],
  );

  return {
    log,
    rows,
    hasJobs: jobs.length > 0,
    years,
    siteNames: useSelector(selectSiteNames),
    filters,
    appliedFilters,
    updateFilters: changes =>
      setChosenFilters(current => ({...current, ...changes})),
    clearFilters: () => setChosenFilters(NO_FILTERS),
  };
};

export default useJobLog;
