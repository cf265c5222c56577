import {useSelector} from 'react-redux';
import {selectJobs} from '~redux/selectors/collections';

const useJob = jobId =>
  useSelector(state => jobId && selectJobs(state).find(({id}) => id === jobId));

export default useJob;
