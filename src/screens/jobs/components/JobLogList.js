import {StyleSheet, View} from 'react-native';
import {
  Button,
  CardSegment,
  GroupHeading,
  List,
  StateMessage,
} from '~components/Common';
import JobRow from '~components/Job/JobRow';
import useJobMenu from '~hooks/useJobMenu';
import useSettings from '~hooks/useSettings';
import useTradie from '~hooks/useTradie';
import {SPACING} from '~theme/metrics';
import {formatDayAndMonth, formatMonth, joinDetails} from '~utils/format';
import {getRowKey, getRowType} from '~utils/sections';
import JobLogFilters from './JobLogFilters';
import SpendingCard from './SpendingCard';
import TradeTotals from './TradeTotals';

const JobLogRow = ({job, monthJobs, onPress}) => {
  const tradie = useTradie(job.tradieId);
  return (
    <CardSegment
      isFirst={job === monthJobs[0]}
      isLast={job === monthJobs[monthJobs.length - 1]}>
      <JobRow
        job={job}
        caption={joinDetails(tradie?.name, formatDayAndMonth(job.date))}
        onPress={onPress}
      />
    </CardSegment>
  );
};

const JobLogList = ({jobLog}) => {
  const {formatCost} = useSettings();
  const openJobMenu = useJobMenu({hasTradieLink: true});
  const {log, rows, appliedFilters} = jobLog;
  // A search is for particular jobs, so the breakdowns make room for them.
  const isSearching = appliedFilters.query.trim() !== '';

  const renderRow = ({item: {section, record: job}}) =>
    job ? (
      <JobLogRow job={job} monthJobs={section.records} onPress={openJobMenu} />
    ) : (
      <View style={styles.heading}>
        <GroupHeading
          title={formatMonth(section.title)}
          value={formatCost(section.totalCents)}
        />
      </View>
    );

  return (
    <List
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      scrollResetKey={appliedFilters}
      ListHeaderComponent={
        <View style={styles.header}>
          <JobLogFilters jobLog={jobLog} />
          {log.jobCount > 0 && (
            <SpendingCard
              log={log}
              year={appliedFilters.year}
              hasChart={!isSearching && log.totalCents > 0}
            />
          )}
          {!isSearching && <TradeTotals tradeTotals={log.tradeTotals} />}
        </View>
      }
      ListEmptyComponent={
        <StateMessage
          icon="text-search"
          title="No matching jobs"
          message="Try another word, year or site.">
          <Button
            label="Show all jobs"
            variant="secondary"
            onPress={jobLog.clearFilters}
          />
        </StateMessage>
      }
    />
  );
};

const styles = StyleSheet.create({
  header: {gap: SPACING.md},
  heading: {paddingTop: SPACING.sm},
});

export default JobLogList;
