const SELF_CLOSING_ACTION_TYPES = ['GO_BACK', 'REPLACE'];

/**
 * Makes `goBack` and `replace` close the screen that calls them, and do nothing
 * once it has closed. By default they close the top screen, which is a different
 * one after a double tap, or after a notification tap during a save.
 */
export const overrideStackRouter = router => ({
  getStateForAction: (state, action, options) => {
    if (!action.source || !SELF_CLOSING_ACTION_TYPES.includes(action.type)) {
      return router.getStateForAction(state, action, options);
    }
    const isSourceOpen = state.routes.some(({key}) => key === action.source);
    return isSourceOpen
      ? router.getStateForAction(state, {...action, target: state.key}, options)
      : state;
  },
});
