import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type * as Phone from './coveredScreens';

/** A detached screen has no size here, so a FlashList in it would find room for all its rows and draw them. */
export const coveringOptions: typeof Phone.coveringOptions = { detachPreviousScreen: false };

function HiddenWhileCovered({ children }: { readonly children: ReactElement }): ReactElement {
  return <View style={useIsFocused() ? styles.shown : styles.hidden}>{children}</View>;
}

/** A covered screen keeps its layout, out of reach of the keyboard, and is not restyled until it is shown. */
export const screenLayout: typeof Phone.screenLayout = ({ children }) => (
  <HiddenWhileCovered>{children}</HiddenWhileCovered>
);

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { flex: 1, contentVisibility: 'hidden' } as ViewStyle,
});
