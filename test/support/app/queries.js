import {screen, within} from '@testing-library/react-native';
import {AccessibilityInfo, StyleSheet} from 'react-native';

/** Returns the last host element that satisfies `predicate`, which is the topmost. */
export const findTopmostElement = predicate =>
  screen.root
    .findAll(element => typeof element.type === 'string' && predicate(element))
    .pop();

/** Returns queries for the topmost dialog or sheet, or else for the screen. */
export const getActiveLayer = () => {
  const overlay = findTopmostElement(
    ({type, props}) => type === 'Modal' || props.accessibilityViewIsModal,
  );
  return overlay ? within(overlay) : screen;
};

// A label lists its details after commas: "Sam Reed, Plumber, no jobs yet".
const createLabelPattern = label =>
  new RegExp(`^${label.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(, |$)`);

/** `label` is the whole accessibility label, or its leading parts. */
export const getControl = label =>
  getActiveLayer().getByLabelText(createLabelPattern(label));

export const queryControl = label =>
  getActiveLayer().queryByLabelText(createLabelPattern(label));

const getTextContent = node =>
  typeof node === 'string' ? node : node.children.map(getTextContent).join('');

const getLabel = ({props}) => props['aria-label'] ?? props.accessibilityLabel;

const getTopOffset = ({type, props, parent}) => {
  const style =
    typeof type === 'string' ? StyleSheet.flatten(props.style) : null;
  return (style?.top ?? 0) + (parent ? getTopOffset(parent) : 0);
};

// FlashList positions its recycled rows absolutely, in any tree order.
const sortByPosition = elements =>
  [...elements].sort((left, right) => getTopOffset(left) - getTopOffset(right));

/** Returns the accessibility labels that match `pattern`, from top to bottom. */
export const listLabels = pattern =>
  sortByPosition(getActiveLayer().queryAllByLabelText(pattern)).map(getLabel);

export const listHeadings = () =>
  sortByPosition(getActiveLayer().queryAllByRole('heading')).map(
    getTextContent,
  );

/** Returns the title of the topmost dialog, sheet or screen. */
export const getTitle = () => listHeadings()[0];

/** Returns the text of the field errors and the toast. */
export const listAlerts = () =>
  screen.root
    .findAll(
      ({type, props}) => typeof type === 'string' && props.role === 'alert',
    )
    .map(alert => getTextContent(within(alert).getByText(/\w/)));

/** Returns the names in the mounted Directory rows. */
export const listTradieNames = () =>
  listLabels(/, (no jobs yet|last job)/).map(label => label.split(', ')[0]);

export const listAnnouncements = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();
