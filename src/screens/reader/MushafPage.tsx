import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { Animated, Image, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { PAGE_ASPECT, pageImage } from '../../content/quran/pageImages';
import { useLanguage } from '../../language/LanguageProvider';
import { describePage } from '../../language/pageNames';
import type { Fit } from '../../rules/reader/zoom';
import { radius, space } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/theme';
import { PageZoom } from './PageZoom';
import { zoomGesture } from './zoomGesture';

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
  const gesture = useMemo(() => zoomGesture(zoom, { isCurrent, holds, fit }), [zoom, isCurrent, holds, fit]);

  useEffect(() => {
    if (!holds || !isCurrent) return;
    onLockChange(true);
    return () => onLockChange(false);
  }, [holds, isCurrent, onLockChange]);

  return (
    <View style={styles.paper}>
      <View style={styles.frame}>
        <GestureDetector gesture={gesture} touchAction="pan-x">
          <View
            collapsable={false}
            style={styles.window}
            testID="page-window"
            onLayout={({ nativeEvent }) => zoom.layOut(nativeEvent.layout, fit)}
          >
            <Animated.View style={[styles[fit], zoom.style]} testID="page-zoom">
              <Image
                accessible
                aria-label={describePage(page, language)}
                testID={`page-image-${page}`}
                source={pageImage(page)}
                tintColor={usePalette().card.ink}
                resizeMode="contain"
                resizeMethod="none"
                fadeDuration={0}
                style={styles.ink}
              />
            </Animated.View>
          </View>
        </GestureDetector>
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
  // iOS decodes a WebP only as large as its view, so the view is made larger and drawn smaller. A zoomed page
  // then has all its pixels. On Android, `resizeMethod` does the same.
  ink: {
    position: 'absolute',
    top: '-100%',
    start: '-100%',
    width: '300%',
    height: '300%',
    transform: [{ scale: 1 / 3 }],
  },
}));
