import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type ComposedGesture,
  Gesture,
  GestureDetector,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';

import type { Fit } from '../../rules/reader/zoom';
import type { PageZoom } from './PageZoom';

interface Props {
  readonly zoom: PageZoom;
  readonly isCurrent: boolean;
  /** The page is zoomed, or two fingers are on it. */
  readonly holds: boolean;
  readonly fit: Fit;
}

const SLOP: [number, number] = [-8, 8];
const NEVER: [number, number] = [-1e6, 1e6];
const TAP_DRIFT = 24;

/** Pinch, pan and double-tap. Until the page holds the touches, sideways drags are left to the pager. */
function zoomGesture({ zoom, isCurrent, holds, fit }: Props): ComposedGesture {
  // On the web, a pinch's own focal point counts from the screen's corner and not the view's.
  const trackFingers = ({ allTouches: [one, other] }: GestureTouchEvent): void => {
    if (one && other) zoom.trackPinch({ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 });
  };
  const pinch = Gesture.Pinch()
    .onTouchesDown(trackFingers)
    .onTouchesMove(trackFingers)
    .onChange(({ scaleChange }) => zoom.pinch(scaleChange))
    // iOS finalizes only a pinch that began, and two fingers may leave without one.
    .onTouchesUp(({ numberOfTouches }) => numberOfTouches === 0 && zoom.endPinch())
    .onTouchesCancelled(() => zoom.endPinch())
    .onFinalize(() => zoom.endPinch());

  // It is never disabled on the current page, so the finger that stays after a pinch can go on to pan.
  const pan = Gesture.Pan()
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(holds || fit === 'width')
    .activeOffsetX(holds ? SLOP : NEVER)
    .failOffsetX(holds ? NEVER : SLOP)
    .activeOffsetY(holds || fit === 'width' ? SLOP : NEVER)
    .onChange(({ changeX, changeY }) => zoom.pan({ x: changeX, y: changeY }))
    .onEnd(({ velocityX, velocityY }) => zoom.coast({ x: velocityX, y: velocityY }));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_DRIFT)
    .onStart((tap) => zoom.doubleTap(tap));

  return Gesture.Simultaneous(
    ...Object.entries({ pinch, pan, doubleTap }).map(([name, gesture]) =>
      gesture
        .enabled(isCurrent)
        .runOnJS(true)
        .withTestId(isCurrent ? `page-${name}` : ''),
    ),
  );
}

/** A clear sheet over a page, which takes the touches that zoom it. */
export function ZoomTouches({ zoom, isCurrent, holds, fit }: Props): ReactElement {
  const gesture = useMemo(() => zoomGesture({ zoom, isCurrent, holds, fit }), [zoom, isCurrent, holds, fit]);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
