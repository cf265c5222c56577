import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconTile, Text} from '~components/Common';
import {useTheme} from '~context/ThemeContext';
import useAnnouncement from '~hooks/useAnnouncement';
import {RADIUS, SPACING} from '~theme/metrics';
import DialogWindow from './DialogWindow';

// A shorter screen needs the space for the actions and the keyboard.
const MIN_HEIGHT_FOR_ICON = 700;

/** A centred modal card. Android back and the VoiceOver escape gesture call `onCancel`. */
const Dialog = ({icon, tone, title, message, onCancel, children}) => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  useAnnouncement(title);

  return (
    <DialogWindow onRequestClose={onCancel}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, {backgroundColor: colors.scrim}]}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            {paddingBottom: insets.bottom, paddingTop: insets.top},
          ]}>
          <View
            accessibilityViewIsModal
            onAccessibilityEscape={onCancel}
            style={[styles.card, {backgroundColor: colors.surface}]}>
            <View style={styles.summary}>
              {icon && height >= MIN_HEIGHT_FOR_ICON && (
                <IconTile
                  icon={icon}
                  tone={tone}
                  size={56}
                  isRound
                  style={styles.icon}
                />
              )}
              <Text role="heading" variant="heading" style={styles.text}>
                {title}
              </Text>
              {message && (
                <Text
                  variant="secondary"
                  color="textSecondary"
                  style={styles.text}>
                  {message}
                </Text>
              )}
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </DialogWindow>
  );
};

const styles = StyleSheet.create({
  backdrop: {flex: 1},
  content: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  card: {
    borderRadius: RADIUS.sheet,
    gap: SPACING.md,
    marginVertical: SPACING.gutter,
    maxWidth: 400,
    padding: 20,
    width: '100%',
  },
  summary: {gap: 6, paddingBottom: SPACING.xs},
  icon: {alignSelf: 'center', marginBottom: SPACING.xs},
  text: {textAlign: 'center'},
});

export default Dialog;
