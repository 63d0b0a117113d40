import type { ReactElement } from 'react';

export const DETACHES_COVERED_SCREENS: boolean = true;

/** On phones the navigator itself puts away the tabs that are not shown. */
export function tabLayout({ children }: { readonly children: ReactElement }): ReactElement {
  return children;
}
