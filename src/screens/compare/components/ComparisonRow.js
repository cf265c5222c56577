import {StyleSheet, View} from 'react-native';
import {Text} from '~components/Common';
import {SPACING} from '~theme/metrics';
import {joinLabel} from '~utils/format';

const renderStrongText = text => <Text variant="bodyStrong">{text}</Text>;

/** Shows `field` of each column. `formatValue` and `renderValue` also receive the column. */
const ComparisonRow = ({
  label,
  columns,
  field,
  formatValue = String,
  renderValue = renderStrongText,
}) => {
  const renderCell = column => {
    const text =
      column[field] === null ? null : formatValue(column[field], column);
    return (
      <View
        key={column.tradie.id}
        accessible
        aria-label={joinLabel(column.tradie.name, label, text ?? 'none')}
        style={styles.cell}>
        {text === null ? (
          <Text color="textSecondary">–</Text>
        ) : (
          renderValue(text, column)
        )}
      </View>
    );
  };

  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={styles.cells}>{columns.map(renderCell)}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {gap: 2, paddingVertical: 10},
  cells: {flexDirection: 'row', gap: SPACING.sm},
  cell: {flex: 1},
});

export default ComparisonRow;
