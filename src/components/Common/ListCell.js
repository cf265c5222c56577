import {useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';

/**
 * A FlashList cell that reports layout only for its current index. Layout events
 * are asynchronous, and FlashList throws "index out of bounds" on one that
 * arrives for an earlier index after the data has shrunk, as during a search.
 */
const ListCell = ({onLayout, ref, style, children}) => {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return (
    <View
      ref={ref}
      style={style}
      onLayout={event => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
};

export default ListCell;
