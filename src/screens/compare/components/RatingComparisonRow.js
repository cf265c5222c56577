import {Pill, Text, WrapRow} from '~components/Common';
import {useTheme} from '~context/ThemeContext';
import {formatCount, formatRating, joinLabel} from '~utils/format';
import ComparisonRow from './ComparisonRow';

const RatingComparisonRow = ({columns}) => {
  const {tones} = useTheme();
  const isHighest = column =>
    columns.every(
      other =>
        other === column || (other.averageRating ?? 0) < column.averageRating,
    );

  const describeRating = (rating, column) =>
    joinLabel(
      formatRating(rating),
      formatCount(column.ratingCount, 'rating'),
      isHighest(column) && 'highest',
    );

  const renderRating = (description, column) => (
    <>
      <WrapRow>
        <Pill
          icon={isHighest(column) ? 'trophy' : 'star'}
          label={formatRating(column.averageRating)}
          tone={isHighest(column) ? tones.success : tones.warning}
        />
      </WrapRow>
      <Text variant="caption" color="textSecondary">
        {formatCount(column.ratingCount, 'rating')}
      </Text>
    </>
  );

  return (
    <ComparisonRow
      label="Your rating"
      columns={columns}
      field="averageRating"
      formatValue={describeRating}
      renderValue={renderRating}
    />
  );
};

export default RatingComparisonRow;
