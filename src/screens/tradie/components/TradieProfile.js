import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  CardSegment,
  DividedCard,
  IconTile,
  List,
  ListRow,
} from '~components/Common';
import JobRow from '~components/Job/JobRow';
import ScreenLayout from '~containers/ScreenLayout';
import useContentPadding from '~hooks/useContentPadding';
import useJobHistory from '~hooks/useJobHistory';
import useJobMenu from '~hooks/useJobMenu';
import {ROUTES} from '~routes/routeNames';
import {SPACING} from '~theme/metrics';
import {formatDate} from '~utils/format';
import ContactDetails from './ContactDetails';
import JobFigures from './JobFigures';
import ProfileHero from './ProfileHero';
import ProfileSectionHeading from './ProfileSectionHeading';
import ProfileToolbar from './ProfileToolbar';
import TradieReminders from './TradieReminders';

// The scroll offset at which the name in ProfileHero has left the screen.
const NAME_HIDDEN_OFFSET = 44;

const TradieProfile = ({tradie}) => {
  const navigation = useNavigation();
  const jobs = useJobHistory(tradie);
  const openJobMenu = useJobMenu();
  const {paddingLeft, paddingRight} = useContentPadding();
  const [isNameHidden, setIsNameHidden] = useState(false);
  const gutters = {paddingLeft, paddingRight};

  const openJobForm = () =>
    navigation.navigate(ROUTES.jobForm, {draft: {tradieId: tradie.id}});

  const header = (
    <>
      <ProfileHero tradie={tradie} />
      <View style={gutters}>
        <View style={styles.overview}>
          <JobFigures tradie={tradie} />
          <ContactDetails tradie={tradie} />
        </View>
        <TradieReminders tradie={tradie} />
        <ProfileSectionHeading
          title="Job history"
          actionLabel="Add job"
          onActionPress={openJobForm}
        />
      </View>
    </>
  );

  const renderJob = ({item: job, index}) => (
    <View style={gutters}>
      <CardSegment isFirst={index === 0} isLast={index === jobs.length - 1}>
        <JobRow
          job={job}
          caption={formatDate(job.date)}
          notes={[job.description, job.qualityNote].filter(Boolean)}
          onPress={openJobMenu}
        />
      </CardSegment>
    </View>
  );

  return (
    <ScreenLayout
      header={<ProfileToolbar tradie={tradie} hasTitle={isNameHidden} />}>
      <List
        data={jobs}
        renderItem={renderJob}
        keyExtractor={job => job.id}
        onScroll={event =>
          setIsNameHidden(
            event.nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET,
          )
        }
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={gutters}>
            <DividedCard>
              <ListRow
                leading={<IconTile icon="clipboard-text-outline" size={40} />}
                title="No jobs yet"
                subtitle="Log the work, its cost and your rating."
                onPress={openJobForm}
              />
            </DividedCard>
          </View>
        }
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: {paddingLeft: 0, paddingRight: 0, paddingTop: 0},
  overview: {gap: SPACING.md, paddingTop: SPACING.gutter},
});

export default TradieProfile;
