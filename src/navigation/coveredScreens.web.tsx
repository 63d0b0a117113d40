import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type * as Phone from './coveredScreens';

/** A detached screen has no size here, so a FlashList in it would find room for all its rows and draw them. */
export const DETACHES_COVERED_SCREENS: typeof Phone.DETACHES_COVERED_SCREENS = false;

function Tab({ children }: { readonly children: ReactElement }): ReactElement {
  return <View style={useIsFocused() ? styles.shown : styles.hidden}>{children}</View>;
}

/** The navigator only stacks its tabs, which leaves the covered ones in reach of the keyboard. */
export const tabLayout: typeof Phone.tabLayout = ({ children }) => <Tab>{children}</Tab>;

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { flex: 1, visibility: 'hidden' } });
