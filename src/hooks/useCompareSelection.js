import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler, Platform} from 'react-native';
import {toggleItem} from '~utils/toggleItem';

const MIN_COUNT = 2;
const MAX_COUNT = 3;

/** The Directory's selection mode. It ends on Android back and on leaving the screen. */
const useCompareSelection = () => {
  const [isActive, setIsActive] = useState(false);
  const [selectedIds, setSelectedIds] = useState([]);

  const cancel = useCallback(() => {
    setIsActive(false);
    setSelectedIds([]);
  }, []);

  const toggleTradie = useCallback(
    tradie =>
      setSelectedIds(ids => toggleItem(ids, tradie.id).slice(0, MAX_COUNT)),
    [],
  );

  useFocusEffect(useCallback(() => cancel, [cancel]));

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          cancel();
          return true;
        },
      );
      return () => subscription.remove();
    }, [cancel, isActive]),
  );

  return {
    isActive,
    selectedIds,
    canCompare: selectedIds.length >= MIN_COUNT,
    isFull: selectedIds.length === MAX_COUNT,
    start: () => setIsActive(true),
    cancel,
    toggleTradie,
  };
};

export default useCompareSelection;
