import {FieldRow, TextField} from '~components/Common';
import {createJobFormSchema, getJobFormValues} from '~config/jobForm';
import FormLayout from '~containers/FormLayout';
import {useNow} from '~context/NowContext';
import useColumnStyle from '~hooks/useColumnStyle';
import useJob from '~hooks/useJob';
import useJobActions from '~hooks/useJobActions';
import useRecordForm from '~hooks/useRecordForm';
import useSettings from '~hooks/useSettings';
import useTradie from '~hooks/useTradie';
import {getDistinctBusinessName, joinDetails} from '~utils/format';
import JobDateField from './components/JobDateField';
import MoreJobDetails from './components/MoreJobDetails';
import RatingField from './components/RatingField';

/** Edits the job `jobId`, or adds one starting from `draft`, which has a `tradieId`. */
const JobFormScreen = ({route}) => {
  const {jobId, draft = {}, isRebooked} = route.params;
  const job = useJob(jobId) ?? draft;
  const tradie = useTradie(job.tradieId);
  const {currencySymbol} = useSettings().settings;
  const {createJob, saveJob} = useJobActions();
  const columnStyle = useColumnStyle(150);

  const editor = useRecordForm({
    schema: createJobFormSchema(currencySymbol),
    defaultValues: getJobFormValues(job, useNow()),
    onSubmit: async fields => {
      if (
        await (jobId ? saveJob(jobId, fields) : createJob(fields, {isRebooked}))
      ) {
        editor.close();
      }
    },
  });
  const {form} = editor;

  return (
    <FormLayout
      editor={editor}
      title={jobId ? 'Edit job' : 'New job'}
      subtitle={
        tradie && joinDetails(tradie.name, getDistinctBusinessName(tradie))
      }
      saveLabel="Save job">
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="What was done"
        autoCapitalize="sentences"
        nextName="cost"
      />
      <FieldRow>
        <JobDateField form={form} style={columnStyle} />
        <TextField
          form={form}
          name="cost"
          label="Cost"
          prefix={currencySymbol}
          placeholder="Optional"
          inputMode="decimal"
          style={columnStyle}
        />
      </FieldRow>
      <TextField
        form={form}
        name="description"
        label="Description"
        placeholder="Parts used, model numbers"
        multiline
      />
      <RatingField form={form} />
      <TextField
        form={form}
        name="qualityNote"
        label="Quality note"
        placeholder="Would you hire them again?"
        multiline
      />
      <MoreJobDetails form={form} />
    </FormLayout>
  );
};

export default JobFormScreen;
