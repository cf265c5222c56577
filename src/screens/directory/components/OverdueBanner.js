import {StyleSheet} from 'react-native';
import {Icon, Text, Touchable} from '~components/Common';
import {useNow} from '~context/NowContext';
import {useTheme} from '~context/ThemeContext';
import {RADIUS, SPACING} from '~theme/metrics';
import {formatReminderStatus} from '~utils/format';

const OverdueBanner = ({reminder, onPress}) => {
  const {colors} = useTheme();
  const status = formatReminderStatus(reminder, useNow()).toLowerCase();

  return (
    <Touchable
      aria-label={`${reminder.title} is ${status}`}
      onPress={onPress}
      style={[styles.banner, {backgroundColor: colors.errorFill}]}>
      <Icon name="bell-ring-outline" color="error" />
      <Text variant="secondary" color="error" style={styles.text}>
        <Text variant="labelStrong" color="error">
          {reminder.title}
        </Text>{' '}
        is {status}
      </Text>
      <Icon name="chevron-right" color="error" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1},
});

export default OverdueBanner;
