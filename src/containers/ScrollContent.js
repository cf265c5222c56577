import {useRef} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {FormScrollContext} from '~context/FormScrollContext';
import useContentPadding from '~hooks/useContentPadding';
import {SPACING} from '~theme/metrics';

// Space above the keyboard for a ScreenFooter and the field's error.
const KEYBOARD_CLEARANCE = 124;

/** Scrolling content that keeps the focused field above the keyboard. */
const ScrollContent = ({gap = SPACING.md, children}) => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const {fontScale} = useWindowDimensions();
  const contentPadding = useContentPadding();

  const scrollToView = view =>
    view.measureLayout(contentRef.current, (x, y) =>
      scrollRef.current.scrollTo({y}),
    );

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE * Math.max(1, fontScale)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}>
      <View ref={contentRef} style={{gap}}>
        <FormScrollContext value={scrollToView}>{children}</FormScrollContext>
      </View>
    </KeyboardAwareScrollView>
  );
};

export default ScrollContent;
