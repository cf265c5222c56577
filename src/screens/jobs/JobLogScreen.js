import {Button, IconButton, StateMessage} from '~components/Common';
import PegboardIllustration from '~components/PegboardIllustration';
import ScreenHeader from '~components/ScreenHeader';
import TradiePickerSheet from '~components/Tradie/TradiePickerSheet';
import ScreenLayout from '~containers/ScreenLayout';
import ScrollContent from '~containers/ScrollContent';
import {useOverlay} from '~context/OverlayContext';
import useJobLog from '~hooks/useJobLog';
import {ROUTES} from '~routes/routeNames';
import JobLogList from './components/JobLogList';
import JobLogSearchBar from './components/JobLogSearchBar';

const JobLogScreen = ({navigation}) => {
  const {showSheet} = useOverlay();
  const jobLog = useJobLog();

  const handleAddPress = async () => {
    const tradie = await showSheet(TradiePickerSheet, {
      title: 'Who did the job?',
    });
    if (tradie) {
      navigation.navigate(ROUTES.jobForm, {
        draft: {tradieId: tradie.id, siteName: jobLog.filters.siteName},
      });
    }
  };

  const header = (
    <ScreenHeader
      title="Job log"
      subtitle="What was done and what it cost"
      action={
        <IconButton
          variant="accent"
          icon="plus"
          label="Add job"
          onPress={handleAddPress}
        />
      }>
      {jobLog.hasJobs && <JobLogSearchBar jobLog={jobLog} />}
    </ScreenHeader>
  );

  return (
    <ScreenLayout header={header}>
      {jobLog.hasJobs ? (
        <JobLogList jobLog={jobLog} />
      ) : (
        <ScrollContent>
          <StateMessage
            illustration={
              <PegboardIllustration
                tradeIds={['carpenter', 'builder', 'tiler']}
              />
            }
            title="No jobs yet"
            message="Log work as it finishes to see what you spend by month, trade and site.">
            <Button label="Log your first job" onPress={handleAddPress} />
          </StateMessage>
        </ScrollContent>
      )}
    </ScreenLayout>
  );
};

export default JobLogScreen;
