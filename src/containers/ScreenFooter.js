import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '~context/ThemeContext';
import {useToast} from '~context/ToastContext';
import useContentPadding from '~hooks/useContentPadding';
import {SPACING} from '~theme/metrics';

/** A row of actions that stays above the keyboard and that toasts never cover. */
const ScreenFooter = ({children}) => {
  const {colors} = useTheme();
  const {setFooterHeight} = useToast();
  const insets = useSafeAreaInsets();
  const {paddingLeft, paddingRight} = useContentPadding();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height, setFooterHeight]),
  );

  return (
    <KeyboardStickyView offset={{opened: insets.bottom}}>
      <View
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={[
          styles.footer,
          {backgroundColor: colors.surface, borderColor: colors.border},
          {
            paddingBottom: insets.bottom + SPACING.md,
            paddingLeft,
            paddingRight,
          },
        ]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.md,
  },
});

export default ScreenFooter;
