import {StyleSheet, View} from 'react-native';
import {SPACING, TOUCH_TARGET} from '~theme/metrics';
import {joinLabel} from '~utils/format';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A row of a card or sheet. It is a control only when it has `onPress`. */
const ListRow = ({
  leading,
  title,
  titleVariant = 'bodyMedium',
  titleColor,
  subtitle,
  value,
  trailing,
  hasChevron = false,
  style,
  ...props
}) => {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={joinLabel(title, subtitle, value)}
      style={[styles.row, style]}
      {...props}>
      {leading}
      <View style={styles.text}>
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="secondary" color="textSecondary" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1},
  value: {maxWidth: '40%', textAlign: 'right'},
});

export default ListRow;
