import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '~theme/metrics';

/** Returns the padding of content below a header: the gutter plus the safe area. */
const useContentPadding = () => {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.gutter + insets.bottom,
    paddingLeft: SPACING.gutter + insets.left,
    paddingRight: SPACING.gutter + insets.right,
  };
};

export default useContentPadding;
