import {StyleSheet} from 'react-native';
import {Icon, IconTile, ListRow} from '~components/Common';
import {useTheme} from '~context/ThemeContext';
import {SPACING} from '~theme/metrics';
import Sheet from './Sheet';
import SheetBody from './SheetBody';

/**
 * Closes with the `value` of the chosen option. An option is `{value, title,
 * subtitle, icon, isDestructive}`. With `selectedValue` they are radio buttons.
 */
const MenuSheet = ({title, options, selectedValue, onClose}) => {
  const {tones} = useTheme();
  const isRadioGroup = selectedValue !== undefined;

  const renderOption = (option, index, close) => {
    const isSelected = isRadioGroup
      ? option.value === selectedValue
      : undefined;
    const tone = option.isDestructive ? tones.error : tones.neutral;
    return (
      <ListRow
        key={index}
        role={isRadioGroup ? 'radio' : 'button'}
        aria-checked={isSelected}
        leading={
          option.icon && <IconTile icon={option.icon} tone={tone} size={40} />
        }
        title={option.title}
        titleColor={option.isDestructive ? 'error' : 'text'}
        subtitle={option.subtitle}
        trailing={isSelected && <Icon name="check" size={24} color="primary" />}
        onPress={() => close(option.value)}
        style={styles.option}
      />
    );
  };

  return (
    <Sheet title={title} onClose={onClose}>
      {close => (
        <SheetBody>
          {options.map((option, index) => renderOption(option, index, close))}
        </SheetBody>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  option: {paddingVertical: SPACING.sm},
});

export default MenuSheet;
