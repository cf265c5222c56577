import {useSelector} from 'react-redux';
import {findLatestQualityNote, summarizeJobs} from '~domain/jobs';
import {
  selectJobsLookup,
  selectTradiesById,
} from '~redux/selectors/collections';

/** Returns each existing tradie with their job summary and latest quality note. */
const useComparison = tradieIds => {
  const tradiesById = useSelector(selectTradiesById);
  const getJobs = useSelector(selectJobsLookup);

  return tradieIds
    .map(id => tradiesById.get(id))
    .filter(Boolean)
    .map(tradie => ({
      tradie,
      ...summarizeJobs(getJobs(tradie)),
      latestQualityNote: findLatestQualityNote(getJobs(tradie)),
    }));
};

export default useComparison;
