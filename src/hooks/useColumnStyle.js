import {useWindowDimensions} from 'react-native';

/**
 * Returns the style of a column in a wrapping row. The column moves to its own
 * line when it cannot have `minWidth` points, scaled by the system font size.
 */
const useColumnStyle = minWidth => ({
  flexBasis: minWidth * useWindowDimensions().fontScale,
  flexGrow: minWidth,
  flexShrink: 1,
});

export default useColumnStyle;
