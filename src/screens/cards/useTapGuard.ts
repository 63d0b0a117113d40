import { useRef } from 'react';
import type { ViewProps } from 'react-native';

/** How far a hurried finger may slip and still be tapping. */
const SLIP = 20;

interface TapGuard {
  /** For the view that holds the controls. */
  readonly touchWatchers: ViewProps;
  readonly unlessDragged: (onTap: () => void) => () => void;
}

/** On a phone, a drag that scrolls nothing, such as past the last card, still ends in a press. */
export function useTapGuard(): TapGuard {
  const touch = useRef<{ x: number; y: number; dragged: boolean }>(null);
  // The press comes before the touch's end is told to the views around it.
  const forget = (): void => {
    touch.current = null;
  };
  return {
    touchWatchers: {
      onTouchStart: ({ nativeEvent: { pageX, pageY } }) => {
        touch.current = { x: pageX, y: pageY, dragged: false };
      },
      onTouchMove: ({ nativeEvent: { pageX, pageY, touches } }) => {
        const start = touch.current;
        if (start && touches.length === 1 && Math.hypot(pageX - start.x, pageY - start.y) > SLIP)
          start.dragged = true;
      },
      onTouchEnd: forget,
      onTouchCancel: forget,
    },
    unlessDragged: (onTap) => () => {
      if (!touch.current?.dragged) onTap();
    },
  };
}
