import {StyleSheet, View} from 'react-native';
import {Card, IconTile, Text} from '~components/Common';
import {useTheme} from '~context/ThemeContext';
import {CARD_PADDING, SPACING} from '~theme/metrics';

const PrivacyStatement = () => {
  const {tones} = useTheme();
  return (
    <Card style={styles.card}>
      <IconTile icon="shield-lock-outline" tone={tones.success} />
      <View style={styles.text}>
        <Text variant="rowTitle">Your data stays on this phone</Text>
        <Text variant="secondary" color="textSecondary">
          No account, no cloud and no tracking. The app only goes online to load
          a website you ask for, and only reads your contacts when you import
          from them.
        </Text>
        <Text variant="secondary" color="textSecondary">
          If you lose this phone, only an exported backup can bring your data
          back.
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: SPACING.md, padding: CARD_PADDING},
  text: {flex: 1, gap: SPACING.xs},
});

export default PrivacyStatement;
