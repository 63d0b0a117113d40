import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { wait } from './app';

const SWIPE_FRAMES = [0.1, 0.4, 0.7, 0.95, 1];
const BOUNCE_FRAMES = [0.1, 0.2, 0.1, 0];

/** The scroll view as the system holds it. The app's last `scrollTo` is not consulted: pages are. */
function trackOf(testID: string) {
  const view = screen.getByTestId(testID);
  const { width } = StyleSheet.flatten(view.props.style);
  const { paddingStart, paddingEnd } = StyleSheet.flatten(view.props.contentContainerStyle);
  const pages = [view.props.children].flat().flatMap((content) => content?.props?.children ?? []);
  const shown = pages.findIndex((page) => !page.props['aria-hidden']);
  const contentWidth = paddingStart + pages.length * width + paddingEnd;
  return { view, width, contentWidth, x: paddingStart + shown * width };
}

/**
 * Drags a pager by one page. "Next" moves the finger from left to right. The track is laid out left to right,
 * so iOS and Android both send offsets that count from the left.
 */
export async function swipe(testID: string, direction: 'next' | 'previous') {
  const { view, width, contentWidth, x } = trackOf(testID);
  if (!view.props.scrollEnabled) return;
  const distance = direction === 'next' ? -width : width;
  const hasRoom = x + distance > -1 && x + distance < contentWidth - width + 1;
  for (const share of hasRoom ? SWIPE_FRAMES : BOUNCE_FRAMES) {
    const nativeEvent = {
      contentOffset: { x: x + share * distance, y: 0 },
      contentSize: { width: contentWidth, height: 700 },
      layoutMeasurement: { width, height: 700 },
    };
    await act(async () => fireEvent.scroll(view, { nativeEvent }));
  }
  await wait();
}

/** Gives a pager a new size, as a rotation does. */
export async function resize(testID: string, width: number, height: number) {
  await act(async () =>
    fireEvent(screen.getByTestId(testID), 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width, height } },
    }),
  );
  await wait();
}
