import type { ReactElement } from 'react';
import { Image, type ImageProps, StyleSheet } from 'react-native';

/**
 * A page's picture, filling its parent, with all its pixels kept for zooming. Android is told not to
 * downsample. iOS decodes a WebP only as large as its view, so the view is made larger and drawn smaller.
 */
export function PageInk(props: ImageProps & { readonly source: number }): ReactElement {
  return <Image resizeMethod="none" fadeDuration={0} style={styles.enlarged} {...props} />;
}

const styles = StyleSheet.create({
  enlarged: {
    position: 'absolute',
    top: '-100%',
    start: '-100%',
    width: '300%',
    height: '300%',
    transform: [{ scale: 1 / 3 }],
  },
});
