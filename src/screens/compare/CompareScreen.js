import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button, Card, DividedCard, Text, Touchable} from '~components/Common';
import ScreenHeader from '~components/ScreenHeader';
import TradieTile from '~components/Tradie/TradieTile';
import ScreenLayout from '~containers/ScreenLayout';
import ScrollContent from '~containers/ScrollContent';
import {formatInteger} from '~domain/money';
import useComparison from '~hooks/useComparison';
import useHandOff from '~hooks/useHandOff';
import useSettings from '~hooks/useSettings';
import {ROUTES} from '~routes/routeNames';
import {CARD_PADDING, SPACING} from '~theme/metrics';
import {
  formatCount,
  formatShortMonth,
  getDistinctBusinessName,
} from '~utils/format';
import ComparisonRow from './components/ComparisonRow';
import RatingComparisonRow from './components/RatingComparisonRow';

// With large text the table scrolls sideways instead of narrowing its columns.
const MIN_COLUMN_WIDTH = 96;

const CompareScreen = ({navigation, route}) => {
  const columns = useComparison(route.params.tradieIds);
  const {formatCost} = useSettings();
  const {callTradie} = useHandOff();
  const width =
    columns.length * MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;

  const renderTradie = ({tradie}) => (
    <Touchable
      key={tradie.id}
      aria-label={`Open ${tradie.name}`}
      onPress={() =>
        navigation.navigate(ROUTES.tradieDetail, {tradieId: tradie.id})
      }
      style={styles.column}>
      <TradieTile tradie={tradie} />
      <Text variant="rowTitle" numberOfLines={3} style={styles.name}>
        {tradie.name}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {getDistinctBusinessName(tradie)}
      </Text>
    </Touchable>
  );

  const renderCallButton = ({tradie}) => (
    <Button
      key={tradie.id}
      icon="phone"
      label={tradie.name.split(' ')[0]}
      aria-label={`Call ${tradie.name}`}
      numberOfLines={1}
      disabled={tradie.phones.length === 0}
      onPress={() => callTradie(tradie)}
      style={styles.call}
    />
  );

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
      }>
      <ScrollContent>
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          contentContainerStyle={[styles.table, {width}]}>
          <Card style={[styles.columns, styles.tradies]}>
            {columns.map(renderTradie)}
          </Card>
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
              renderValue={note => (
                <Text variant="secondary" numberOfLines={8}>
                  {note}
                </Text>
              )}
            />
          </DividedCard>
          <View style={styles.columns}>{columns.map(renderCallButton)}</View>
        </ScrollView>
      </ScrollContent>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  table: {flexDirection: 'column', flexGrow: 1, gap: SPACING.md},
  columns: {flexDirection: 'row', gap: SPACING.sm},
  column: {flex: 1},
  tradies: {padding: CARD_PADDING},
  name: {marginTop: SPACING.sm},
  call: {flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs},
});

export default CompareScreen;
