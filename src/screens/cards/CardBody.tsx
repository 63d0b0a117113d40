import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { layout } from '../../components/layout';
import { useLanguage } from '../../language/LanguageProvider';
import { space } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import { useTextBelow } from './useTextBelow';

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
  const { t } = useLanguage();
  const styles = useStyles();
  const { scroller, watchers, hasMore, showMore } = useTextBelow();
  return (
    <Pressable {...forFingersOnly} testID={testID} style={styles.body} onPress={onPress}>
      <ScrollView
        ref={scroller}
        testID="dhikr-scroll"
        tabIndex={0}
        style={layout.fill}
        contentContainerStyle={styles.content}
        {...watchers}
      >
        {/* On iOS a scroll view stops scrolling while a view around it holds the touch, so this one takes it. */}
        <Pressable {...forFingersOnly} style={styles.words} onPress={onPress}>
          {children}
        </Pressable>
      </ScrollView>
      <View style={[styles.footer, hasMore && styles.underMore]}>
        {footer}
        {hasMore && (
          <View style={styles.more}>
            <Chip
              testID="dhikr-more"
              icon="arrow-down"
              label={t('adhkar.cards.more')}
              maxScale={1.2}
              onPress={showMore}
            />
          </View>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles((surface) => ({
  body: { flex: 1, userSelect: 'none' },
  content: { flexGrow: 1 },
  words: { flexGrow: 1, justifyContent: 'center', gap: space.s, padding: space.m },
  footer: { borderTopWidth: 1, borderTopColor: surface.background },
  underMore: { borderTopColor: surface.divider },
  more: { position: 'absolute', top: 0, end: space.m },
}));
