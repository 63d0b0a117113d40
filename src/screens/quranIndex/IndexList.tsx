import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme/metrics';

export function IndexList<Item>(props: FlashListProps<Item>): ReactElement {
  return <FlashList contentContainerStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.l, paddingVertical: space.s } });
