import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Card, Text, Touchable} from '~components/Common';
import TradieTile from '~components/Tradie/TradieTile';
import {ROUTES} from '~routes/routeNames';
import {CARD_PADDING, SPACING} from '~theme/metrics';
import {getDistinctBusinessName} from '~utils/format';

const ComparisonHeader = ({tradies}) => {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      {tradies.map(tradie => (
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
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: SPACING.sm, padding: CARD_PADDING},
  column: {flex: 1},
  name: {marginTop: SPACING.sm},
});

export default ComparisonHeader;
