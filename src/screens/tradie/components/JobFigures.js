import {StyleSheet, View} from 'react-native';
import {Card, Icon, Text, WrapRow} from '~components/Common';
import {formatInteger} from '~domain/money';
import useJobSummary from '~hooks/useJobSummary';
import useSettings from '~hooks/useSettings';
import {SPACING} from '~theme/metrics';
import {formatRating, joinLabel} from '~utils/format';

const Figure = ({label, value, hasStar = false}) => (
  <Card
    accessible
    aria-label={joinLabel(label, value ?? 'none yet')}
    style={styles.figure}>
    <Text variant="caption" color="textSecondary">
      {label}
    </Text>
    <View style={styles.value}>
      {hasStar && value && <Icon name="star" color="star" />}
      <Text variant="heading" color={value ? 'text' : 'textSecondary'}>
        {value ?? '–'}
      </Text>
    </View>
  </Card>
);

const JobFigures = ({tradie}) => {
  const {formatCost} = useSettings();
  const {averageRating, jobCount, totalCostCents} = useJobSummary(tradie);

  return (
    <WrapRow>
      <Figure
        label="Your rating"
        value={averageRating && formatRating(averageRating)}
        hasStar
      />
      <Figure label="Jobs" value={formatInteger(jobCount)} />
      <Figure
        label="Total spent"
        value={totalCostCents === null ? null : formatCost(totalCostCents)}
      />
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    minWidth: 64,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  value: {alignItems: 'center', flexDirection: 'row', gap: 3},
});

export default JobFigures;
