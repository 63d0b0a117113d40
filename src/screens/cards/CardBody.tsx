import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import { layout } from '../../components/layout';
import { space } from '../../theme/metrics';

interface Props {
  readonly children: ReactNode;
  /** Stays in view under the text. */
  readonly footer: ReactNode;
  readonly onPress: () => void;
  readonly testID: string | undefined;
}

/** A screen reader passes through to the words, and counts on the star. */
const forFingersOnly = { accessible: false, tabIndex: -1 } as const;

/** The part of the card that takes taps. A long text scrolls inside it. */
export function CardBody({ children, footer, onPress, testID }: Props): ReactElement {
  return (
    <Pressable {...forFingersOnly} testID={testID} style={styles.body} onPress={onPress}>
      <ScrollView tabIndex={0} persistentScrollbar style={layout.fill} contentContainerStyle={styles.content}>
        {/* On iOS a scroll view stops scrolling while a view around it holds the touch, so this one takes it. */}
        <Pressable {...forFingersOnly} style={styles.words} onPress={onPress}>
          {children}
        </Pressable>
      </ScrollView>
      {footer}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, userSelect: 'none' },
  content: { flexGrow: 1 },
  words: { flexGrow: 1, justifyContent: 'center', gap: space.s, padding: space.m },
});
