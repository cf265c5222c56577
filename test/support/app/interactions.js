import {nativeDateTimePicker} from '../native/dateTimePicker';
import {act, fireEvent, userEvent} from '@testing-library/react-native';
import {parseISO} from 'date-fns/parseISO';
import {Platform} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/src/jestUtils';
import {findTopmostElement, getControl} from './queries';
import {waitForIdle} from './timers';

const ROW_WIDTH = 300;

/** Taps the control with each of `labels` in turn. */
export const pressControl = async (...labels) => {
  for (const label of labels) {
    await userEvent.press(getControl(label));
    await waitForIdle();
  }
};

export const longPressControl = async label => {
  await userEvent.longPress(getControl(label));
  await waitForIdle();
};

/** Delivers a tap on `element` and does not advance the timers. */
export const emitTap = element =>
  fireEvent(element, 'click', {nativeEvent: {}});

/** Delivers two taps before the next render, as when the JavaScript thread is busy. */
export const doublePressControl = async label => {
  const control = getControl(label);
  await act(async () => {
    emitTap(control);
    emitTap(control);
  });
  await waitForIdle();
};

/** Replaces the text of each input in `textsByLabel`. */
export const fillFields = async textsByLabel => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await act(async () => fireEvent.changeText(getControl(label), text));
  }
  await waitForIdle();
};

/** Chooses the screen reader action `actionLabel` of the control `label`. */
export const performAccessibilityAction = async (label, actionLabel) => {
  const control = getControl(label);
  const {name} = control.props.accessibilityActions.find(
    action => action.label.replace(/\s/g, ' ') === actionLabel,
  );
  fireEvent(control, 'accessibilityAction', {nativeEvent: {actionName: name}});
  await waitForIdle();
};

const findPanGesture = element =>
  element.props.gesture?.handlerName === 'PanGestureHandler'
    ? element.props.gesture
    : findPanGesture(element.parent);

export const swipeRow = async label => {
  const row = getControl(label);
  const drag = {translationX: -ROW_WIDTH, velocityX: 0};
  fireEvent(row, 'layout', {nativeEvent: {layout: {width: ROW_WIDTH}}});
  await act(async () =>
    fireGestureHandler(findPanGesture(row), [
      {state: State.BEGAN},
      {state: State.ACTIVE},
      {state: State.ACTIVE, ...drag},
      {state: State.END, ...drag},
    ]),
  );
  await waitForIdle();
};

// Reanimated enables the actions' pointerEvents outside React, where userEvent
// cannot see the change.
export const pressSwipeAction = async (label, actionLabel) => {
  await swipeRow(label);
  emitTap(getControl(actionLabel));
  await waitForIdle();
};

export const getIosDatePicker = () =>
  findTopmostElement(({type}) => type === 'RNDateTimePicker');

export const isDatePickerOpen = () =>
  Boolean(nativeDateTimePicker.dialog ?? getIosDatePicker());

/** Confirms the open system picker with `localText`, an ISO date or date and time. */
export const confirmDatePicker = async localText => {
  const date = parseISO(localText);
  if (Platform.OS === 'android') {
    await act(async () => nativeDateTimePicker.dialog.confirm(date));
    await waitForIdle();
  } else {
    fireEvent(getIosDatePicker(), 'change', {
      nativeEvent: {timestamp: date.getTime()},
    });
    await pressControl('Done');
  }
};

export const pickDate = async (label, localText) => {
  await pressControl(label);
  await confirmDatePicker(localText);
};
