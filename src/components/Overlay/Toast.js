import {Platform, StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {FullWindowOverlay} from 'react-native-screens';
import {Icon, IconButton, Text, TextButton, WrapRow} from '~components/Common';
import {useTheme} from '~context/ThemeContext';
import useAnnouncement from '~hooks/useAnnouncement';
import {RADIUS, SPACING} from '~theme/metrics';

// Reanimated skips entering animations when the system reduces motion.
const ENTERING_ANIMATION = FadeInDown.duration(180);

const ToastWindow = ({children}) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  ) : (
    children
  );

const Toast = ({
  message,
  isError = false,
  actions = [],
  bottomOffset,
  onDismiss,
}) => {
  const {colors} = useTheme();
  const backgroundColor = isError ? colors.errorSolid : colors.toast;
  const boxShadow = `0 6px 20px ${colors.shadow}`;
  useAnnouncement(message);

  const renderAction = ({label, onPress}) => {
    const handlePress = () => {
      onDismiss();
      onPress();
    };
    return (
      <TextButton
        key={label}
        label={label}
        color="accent"
        onPress={handlePress}
        style={styles.action}
      />
    );
  };

  return (
    <ToastWindow>
      <KeyboardStickyView
        style={[styles.position, {bottom: bottomOffset + SPACING.md}]}>
        <Animated.View
          entering={ENTERING_ANIMATION}
          style={[styles.toast, {backgroundColor, boxShadow}]}>
          <Icon
            name={isError ? 'alert-circle-outline' : 'check-circle-outline'}
            color="onSolid"
            style={styles.icon}
          />
          <WrapRow gap={0} style={styles.content}>
            <Text
              role="alert"
              variant="label"
              color="onSolid"
              style={styles.message}>
              {message}
            </Text>
            <View style={styles.actions}>{actions.map(renderAction)}</View>
          </WrapRow>
          <IconButton
            icon="close"
            label="Dismiss message"
            iconColor="onSolid"
            onPress={onDismiss}
          />
        </Animated.View>
      </KeyboardStickyView>
    </ToastWindow>
  );
};

const styles = StyleSheet.create({
  position: {
    alignItems: 'center',
    left: SPACING.gutter,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: SPACING.gutter,
  },
  toast: {
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    maxWidth: 520,
    padding: SPACING.xs,
    width: '100%',
  },
  icon: {marginHorizontal: 10, marginTop: SPACING.md},
  content: {flex: 1, justifyContent: 'space-between'},
  message: {paddingRight: SPACING.gutter, paddingVertical: SPACING.md},
  actions: {flexDirection: 'row', marginLeft: -SPACING.sm, maxWidth: '100%'},
  action: {flexShrink: 1, paddingHorizontal: SPACING.sm},
});

export default Toast;
