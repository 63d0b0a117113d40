import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useSurface } from '../theme/theme';
import type { Tone } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Ionicons are drawn for left-to-right, so their names are the reverse of their meaning here. */
export const arrows = {
  back: 'arrow-forward',
  previous: 'chevron-forward',
  next: 'chevron-back',
} as const satisfies Record<string, IconName>;

export const iconFontFile = Ionicons.font;

interface Props {
  readonly name: IconName;
  readonly size?: number;
  readonly tone?: Tone;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 24, tone = 'ink' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useSurface()[tone]} />;
}
