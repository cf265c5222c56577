import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {IconButton, Text} from '~components/Common';
import {SPACING} from '~theme/metrics';
import HeaderPanel from './HeaderPanel';

// The header does not scroll, so its text must leave room for the content.
const MAX_FONT_SCALE = 1.4;

/** A header with a back button. `action` sits beside the title, `children` below it. */
const ScreenHeader = ({title, subtitle, isForm = false, action, children}) => {
  const navigation = useNavigation();
  return (
    <HeaderPanel>
      <View style={styles.row}>
        <IconButton
          variant="outlined"
          icon={isForm ? 'close' : 'arrow-left'}
          label={isForm ? 'Close form' : 'Back'}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="title"
            color="onHeader"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="secondary"
              color="onHeaderSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action}
      </View>
      {children}
    </HeaderPanel>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md},
  titles: {flex: 1},
});

export default ScreenHeader;
