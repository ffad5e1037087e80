import { pathOfTab } from './linking';

/**
 * Overrides a tab's stack router. React Navigation gives a browser's Back to the stack in view, even
 * when the address has gone back to another tab. The stack then passes, and the tabs go back.
 */
export const backAcrossTabs = (tab, shownPath) => (router) => ({
  getStateForAction(state, action, options) {
    const byBrowser = shownPath && action.type === 'GO_BACK' && !action.source;
    if (byBrowser && !shownPath().startsWith(pathOfTab(tab))) return null;
    return router.getStateForAction(state, action, options);
  },
});
