import {act} from '@testing-library/react-native';
import {AppState, DeviceEventEmitter, Platform} from 'react-native';
import {findTopmostElement} from './queries';
import {waitForIdle} from './timers';

const appStateListeners = new Set();

// The Jest preset's AppState discards its listeners.
AppState.addEventListener.mockImplementation((type, listener) => {
  appStateListeners.add(listener);
  return {remove: () => appStateListeners.delete(listener)};
});

const emitSystemEvent = async emit => {
  await act(async () => emit());
  await waitForIdle();
};

/** `appState` is 'active' or 'background'. */
export const setAppState = appState =>
  emitSystemEvent(() =>
    appStateListeners.forEach(listener => listener(appState)),
  );

/** Leaves the app and returns to it. */
export const resumeApp = async () => {
  await setAppState('background');
  await setAppState('active');
};

export const tapNotification = (app, reminderId) =>
  emitSystemEvent(() => app.notifications.pressNotification(reminderId));

// An open Modal receives the back button instead of BackHandler.
const emitAndroidBack = () => {
  const modal = findTopmostElement(({type}) => type === 'Modal');
  if (modal) {
    modal.props.onRequestClose();
  } else {
    DeviceEventEmitter.emit('hardwareBackPress');
  }
};

const emitIosBack = () => {
  const overlay = findTopmostElement(({props}) => props.onAccessibilityEscape);
  const {props} = findTopmostElement(({type}) => type === 'RNSScreen');
  const event = {nativeEvent: {dismissCount: 1}};
  if (overlay) {
    overlay.props.onAccessibilityEscape();
  } else if (props.preventNativeDismiss) {
    props.onNativeDismissCancelled(event);
  } else {
    props.onDismissed(event);
  }
};

/**
 * Android's back button. On iOS, the edge swipe, or VoiceOver's escape gesture
 * while a sheet or dialog is open.
 */
export const performSystemBack = () =>
  emitSystemEvent(Platform.OS === 'android' ? emitAndroidBack : emitIosBack);
