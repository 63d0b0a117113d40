import { type RefObject, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** Less than this below the edge is only padding and leading. */
const BLANK_MARGIN = 20;
/** Of the visible height, so that the line being read stays in view. */
const STEP = 0.7;

interface TextBelow {
  readonly scroller: RefObject<ScrollView | null>;
  readonly watchers: ScrollViewProps;
  readonly hasMore: boolean;
  readonly showMore: () => void;
}

/** A text cut off between two lines looks complete, and the reader would leave the rest unsaid. */
export function useTextBelow(): TextBelow {
  const scroller = useRef<ScrollView>(null);
  const sizes = useRef({ visible: Infinity, whole: 0, passed: 0 });
  const [hasMore, setHasMore] = useState(false);

  const measure = (change: Partial<typeof sizes.current>): void => {
    const { visible, whole, passed } = Object.assign(sizes.current, change);
    setHasMore(whole - passed - visible > BLANK_MARGIN);
  };

  return {
    scroller,
    hasMore,
    showMore: () => scroller.current?.scrollTo({ y: sizes.current.passed + sizes.current.visible * STEP }),
    watchers: {
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }) => measure({ visible: nativeEvent.layout.height }),
      onContentSizeChange: (_width, whole) => measure({ whole }),
      onScroll: ({ nativeEvent }) => measure({ passed: nativeEvent.contentOffset.y }),
    },
  };
}
