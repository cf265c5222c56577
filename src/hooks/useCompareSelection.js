import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {BackHandler, Platform} from 'react-native';
import {ROUTES} from '~routes/routeNames';
import {toggleItem} from '~utils/toggleItem';

const MIN_COUNT = 2;
const MAX_COUNT = 3;
const SELECTION_ROUTES = [ROUTES.directory, ROUTES.compare];
const NO_IDS = [];

/** The Directory's selection mode. It ends on Android back and on any screen but Compare. */
const useCompareSelection = () => {
  const navigation = useNavigation();
  const [isActive, setIsActive] = useState(false);
  const [selectedIds, setSelectedIds] = useState(NO_IDS);

  const cancel = useCallback(() => {
    setIsActive(false);
    setSelectedIds(NO_IDS);
  }, []);

  const toggleTradie = useCallback(
    tradie =>
      setSelectedIds(ids => toggleItem(ids, tradie.id).slice(0, MAX_COUNT)),
    [],
  );

  // Returning from Compare keeps the selection, so that one tradie can be swapped.
  useEffect(
    () =>
      navigation.addListener('state', ({data: {state}}) => {
        if (!state.routes.every(({name}) => SELECTION_ROUTES.includes(name))) {
          cancel();
        }
      }),
    [cancel, navigation],
  );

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
