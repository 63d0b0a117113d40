import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';

// On phones the navigators themselves put away the screens that are covered.

export const coveringOptions: StackNavigationOptions = {};

export function screenLayout({ children }: { readonly children: ReactElement }): ReactElement {
  return children;
}
