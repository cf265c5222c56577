import {Children} from 'react';
import {View} from 'react-native';
import CardSegment from './CardSegment';

/** A card with a divider between its children. Renders nothing if it has none. */
const DividedCard = ({children}) => {
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
};

export default DividedCard;
