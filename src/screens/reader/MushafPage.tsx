import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { PAGE_ASPECT, pageImage } from '../../content/quran/pageImages';
import { useLanguage } from '../../language/LanguageProvider';
import { describePage } from '../../language/pageNames';
import type { Fit } from '../../rules/reader/zoom';
import { radius, space } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/theme';
import { PageInk } from './PageInk';
import { PageZoom } from './PageZoom';
import { ZoomTouches } from './ZoomTouches';

interface Props {
  readonly page: number;
  readonly isCurrent: boolean;
  readonly fit: Fit;
  /** Asks for paging to be locked while the page is zoomed. */
  readonly onLockChange: (locked: boolean) => void;
}

/** One page of the mushaf in its frame, which zooms and pans. */
export function MushafPage({ page, isCurrent, fit, onLockChange }: Props): ReactElement {
  const language = useLanguage();
  const styles = useStyles();
  const [holds, setHolds] = useState(false);
  const [zoom] = useState(() => new PageZoom(setHolds));
  // The text is drawn before the gestures are set up.
  const isDrawn = useDeferredValue(true, false);

  useEffect(() => {
    if (!holds || !isCurrent) return;
    onLockChange(true);
    return () => onLockChange(false);
  }, [holds, isCurrent, onLockChange]);

  return (
    <View style={styles.paper}>
      <View style={styles.frame}>
        <View
          style={styles.window}
          testID="page-window"
          onLayout={({ nativeEvent }) => zoom.layOut(nativeEvent.layout, fit)}
        >
          <Animated.View style={[styles[fit], zoom.style]} testID="page-zoom">
            <PageInk
              accessible
              aria-label={describePage(page, language)}
              testID={`page-image-${page}`}
              source={pageImage(page)}
              tintColor={usePalette().card.ink}
              resizeMode="contain"
            />
          </Animated.View>
          {isDrawn && <ZoomTouches zoom={zoom} isCurrent={isCurrent} holds={holds} fit={fit} />}
        </View>
      </View>
    </View>
  );
}

const FRAME_INSET = 3;

const useStyles = themedStyles((_surface, palette) => ({
  paper: {
    flex: 1,
    margin: space.xs,
    padding: FRAME_INSET,
    borderRadius: radius.card,
    backgroundColor: palette.card.background,
  },
  frame: {
    flex: 1,
    borderWidth: 1,
    borderColor: palette.card.ornament,
    borderRadius: radius.card - FRAME_INSET,
    overflow: 'hidden',
  },
  window: { flex: 1, margin: space.xs },
  whole: { flex: 1 },
  width: { width: '100%', aspectRatio: PAGE_ASPECT },
}));
