import {addJob, deleteJob, deleteTradie, updateJob} from '../actions';
import {removeRecords, stampNewRecord, updateRecord} from './records';

const jobsReducer = (jobs = [], action) => {
  const {type, payload, meta} = action;
  switch (type) {
    case addJob.type:
      return jobs.concat(
        stampNewRecord({id: payload.id, ...payload.fields}, meta),
      );
    case updateJob.type:
      return updateRecord(jobs, action, job => ({...job, ...payload.fields}));
    case deleteJob.type:
      return removeRecords(jobs, job => job.id === payload.id);
    case deleteTradie.type:
      return removeRecords(jobs, job => job.tradieId === payload.id);
    default:
      return jobs;
  }
};

export default jobsReducer;
