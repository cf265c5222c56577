import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  CheckMark,
  Footnote,
  InitialsTile,
  Pill,
  Text,
  Touchable,
  WrapRow,
} from '~components/Common';
import {useTheme} from '~context/ThemeContext';
import {SPACING} from '~theme/metrics';
import {formatContactDetails, joinLabel} from '~utils/format';

const ContactRow = ({candidate, isChecked, onToggle}) => {
  const {tones} = useTheme();
  const {fields, status, duplicateName} = candidate;
  const isAvailable = status === 'available';
  const isAdded = status === 'added';
  const details =
    status === 'noContactDetails'
      ? 'No phone or email'
      : formatContactDetails(fields);
  const duplicateWarning =
    isAvailable && duplicateName && `Possible duplicate of ${duplicateName}`;

  return (
    <Touchable
      role="checkbox"
      aria-label={joinLabel(
        fields.name,
        details,
        isAdded && 'Already added',
        duplicateWarning,
      )}
      aria-checked={isChecked}
      disabled={!isAvailable}
      isDimmed={status === 'noContactDetails'}
      onPress={() => onToggle(candidate)}
      style={styles.row}>
      <InitialsTile name={fields.name} size={44} isRound />
      <WrapRow gap={SPACING.xs} style={styles.content}>
        <View style={styles.text}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {fields.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {details}
          </Text>
          {duplicateWarning && (
            <Footnote
              icon="account-multiple-outline"
              color="warning"
              numberOfLines={2}>
              {duplicateWarning}
            </Footnote>
          )}
        </View>
        {isAdded && <Pill label="Already added" tone={tones.success} />}
      </WrapRow>
      {isAvailable && <CheckMark isChecked={isChecked} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: 11,
  },
  content: {flex: 1, justifyContent: 'space-between'},
  text: {flexShrink: 1},
});

export default memo(ContactRow);
