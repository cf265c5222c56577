import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {sortJobsNewestFirst} from '~domain/jobs';
import {selectJobsLookup} from '~redux/selectors/collections';

const useJobHistory = tradie => {
  const jobs = useSelector(state => selectJobsLookup(state)(tradie));
  return useMemo(() => sortJobsNewestFirst(jobs), [jobs]);
};

export default useJobHistory;
