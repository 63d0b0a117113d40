import { useEffect } from 'react';

import type * as Phone from './useBrowserBack';

const INSIDE_APP = 'inside-app';

/**
 * Makes the browser's Back act as Android's. One spare history entry catches it while there is a screen to
 * go back to. The address never changes, so the build needs no rewrite rules on its server.
 */
export const useBrowserBack: typeof Phone.useBrowserBack = (navigation) => {
  useEffect(() => {
    const keepSpareEntry = (): void => {
      if (navigation.canGoBack() && history.state !== INSIDE_APP) history.pushState(INSIDE_APP, '');
    };
    const goBack = (): void => {
      if (history.state === INSIDE_APP) return;
      if (!navigation.canGoBack()) return history.back();
      // A dialog takes Escape as Android's Back.
      if (document.querySelector('[aria-modal]'))
        document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
      else navigation.goBack();
      // The screen may still be there: a dialog closed, or a form with unsaved changes refused to leave.
      keepSpareEntry();
    };
    const stopListening = navigation.addListener('state', keepSpareEntry);
    window.addEventListener('popstate', goBack);
    return () => {
      stopListening();
      window.removeEventListener('popstate', goBack);
    };
  }, [navigation]);
};
