import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/**
 * For navigation that can outlive a screen, such as a toast action or a
 * notification tap. Pushes the route unless it is on top with the same `params`;
 * `navigate` would change the params of an open form and keep its input.
 */
export const openScreen = (name, params) => {
  const route = navigationRef.getCurrentRoute();
  const isOpen =
    route.name === name &&
    JSON.stringify(route.params) === JSON.stringify(params);
  if (!isOpen) {
    navigationRef.dispatch(StackActions.push(name, params));
  }
};
