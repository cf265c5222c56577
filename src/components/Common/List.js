import {FlashList} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import useContentPadding from '~hooks/useContentPadding';
import ListCell from './ListCell';

// When enabled, clearing a filter can leave rows above the viewport.
const DISABLED_POSITION_TRACKING = {disabled: true};

/** A virtualized list that scrolls to the top when `scrollResetKey` changes. */
const List = ({scrollResetKey, contentContainerStyle, ...props}) => {
  const listRef = useRef(null);
  const contentPadding = useContentPadding();

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={DISABLED_POSITION_TRACKING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentPadding, contentContainerStyle]}
      {...props}
    />
  );
};

export default List;
