import {StyleSheet, View} from 'react-native';
import {SPACING} from '~theme/metrics';
import IconTile from './IconTile';
import Text from './Text';

/** An empty, no-results or error state. `children` are its next actions. */
const StateMessage = ({icon, tone, illustration, title, message, children}) => (
  <View style={styles.state}>
    <View style={styles.summary}>
      {illustration ?? <IconTile icon={icon} tone={tone} size={76} />}
      <Text
        role="heading"
        variant={illustration ? 'title' : 'heading'}
        style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: {gap: SPACING.md, paddingTop: SPACING.lg},
  summary: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
  title: {marginTop: SPACING.md, textAlign: 'center'},
  message: {maxWidth: 420, textAlign: 'center'},
});

export default StateMessage;
