import {useDeferredValue, useEffect, useMemo, useState} from 'react';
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

const NO_FILTERS = {year: null, siteName: null, query: ''};

const useJobLog = () => {
  const [filters, setFilters] = useState(NO_FILTERS);
  // The input shows a keystroke before the totals are recomputed.
  const appliedFilters = useDeferredValue(filters);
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
    years: useSelector(selectJobYears),
    siteNames: useSelector(selectSiteNames),
    filters,
    appliedFilters,
    updateFilters: changes => setFilters(current => ({...current, ...changes})),
    clearFilters: () => setFilters(NO_FILTERS),
  };
};

export default useJobLog;
