import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {DividedCard, Text} from '~components/Common';
import ScreenHeader from '~components/ScreenHeader';
import ScreenLayout from '~containers/ScreenLayout';
import ScrollContent from '~containers/ScrollContent';
import {formatInteger} from '~domain/money';
import useComparison from '~hooks/useComparison';
import useSettings from '~hooks/useSettings';
import {SPACING} from '~theme/metrics';
import {formatCount, formatShortMonth} from '~utils/format';
import CallFooter from './components/CallFooter';
import ComparisonHeader from './components/ComparisonHeader';
import ComparisonRow from './components/ComparisonRow';
import RatingComparisonRow from './components/RatingComparisonRow';

const MIN_COLUMN_WIDTH = 96;
const COLUMN_WIDTH_PER_CHARACTER = 9;

const renderNote = note => (
  <Text variant="secondary" numberOfLines={8}>
    {note}
  </Text>
);

const CompareScreen = ({route}) => {
  const columns = useComparison(route.params.tradieIds);
  const {formatCost} = useSettings();
  const {fontScale} = useWindowDimensions();
  const tradies = columns.map(column => column.tradie);

  // The table scrolls sideways rather than breaking an amount across lines.
  const totalWidths = columns.map(
    ({totalCostCents}) =>
      formatCost(totalCostCents ?? 0).length * COLUMN_WIDTH_PER_CHARACTER,
  );
  const width =
    columns.length * Math.max(MIN_COLUMN_WIDTH, ...totalWidths) * fontScale;

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Compare"
          subtitle={`${formatCount(
            columns.length,
            'tradie',
          )}, from your own records`}
        />
      }
      footer={<CallFooter tradies={tradies} />}>
      <ScrollContent>
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          contentContainerStyle={[styles.table, {width}]}>
          <ComparisonHeader tradies={tradies} />
          <DividedCard>
            <RatingComparisonRow columns={columns} />
            <ComparisonRow
              label="Jobs"
              columns={columns}
              field="jobCount"
              formatValue={formatInteger}
            />
            <ComparisonRow
              label="Average job cost"
              columns={columns}
              field="averageCostCents"
              formatValue={formatCost}
            />
            <ComparisonRow
              label="Total spent"
              columns={columns}
              field="totalCostCents"
              formatValue={formatCost}
            />
            <ComparisonRow
              label="Last job"
              columns={columns}
              field="lastJobDate"
              formatValue={formatShortMonth}
            />
            <ComparisonRow
              label="Latest quality note"
              columns={columns}
              field="latestQualityNote"
              renderValue={renderNote}
            />
          </DividedCard>
        </ScrollView>
      </ScrollContent>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  table: {flexDirection: 'column', flexGrow: 1, gap: SPACING.md},
});

export default CompareScreen;
