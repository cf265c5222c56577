import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

/** Calls `onForeground` each time the app becomes active again. */
const useForegroundEffect = onForeground => {
  const handleChange = useEffectEvent(appState => {
    if (appState === 'active') {
      onForeground();
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  }, []);
};

export default useForegroundEffect;
