import type { NavigationContainerRef } from '@react-navigation/native';

import type { StackRoutes } from '../screens/routes';

/** On phones the navigator itself answers the back button and the back gesture. */
export function useBrowserBack(_navigation: NavigationContainerRef<StackRoutes>): void {}
