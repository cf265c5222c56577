import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '~theme/metrics';
import Icon from './Icon';
import Text from './Text';

/** A small static label. `tone` is `{fill, content}`. */
const Pill = ({label, icon, tone}) => (
  <View style={[styles.pill, {backgroundColor: tone.fill}]}>
    {icon && (
      <Icon
        name={icon}
        size={14}
        allowFontScaling
        style={{color: tone.content}}
      />
    )}
    <Text variant="captionMedium" style={[styles.label, {color: tone.content}]}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: 3,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
  },
  label: {flexShrink: 1},
});

export default Pill;
