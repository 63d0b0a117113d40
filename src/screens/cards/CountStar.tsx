import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { StarBadge } from '../../components/StarBadge';
import { Tappable } from '../../components/Tappable';
import type { Dhikr } from '../../content/adhkar/types';
import { useLanguage } from '../../language/LanguageProvider';
import { clamp } from '../../rules/ranges';
import { selectCount } from '../../state/adhkar';
import { useAppSelector } from '../../state/hooks';
import { space } from '../../theme/metrics';
import { typeStyles } from '../../theme/typography';

interface Props {
  readonly dhikr: Dhikr;
  readonly onPress: () => void;
  readonly testID: string | undefined;
}

const SHARE_OF_SCREEN = 0.16;
const SIZES = { min: 84, max: 136 };

/** The largest type in which this many characters stay inside the star. */
function fittingSize(starSize: number, characters: number): number {
  return (starSize * 1.5) / Math.max(characters, 6);
}

export function CountStar({ dhikr, onPress, testID }: Props): ReactElement {
  const { t, format } = useLanguage();
  const done = useAppSelector((state) => selectCount(state, dhikr));
  const size = clamp(Math.round(useWindowDimensions().height * SHARE_OF_SCREEN), SIZES);
  const total = dhikr.targetCount;
  const written = total === null ? format.number(done) : t('adhkar.fraction', { done, total });
  const spoken = total === null ? written : t('common.outOf', { done, total });
  const isAtTarget = done === total;
  return (
    <Tappable
      aria-label={t('adhkar.cards.count', { spoken })}
      aria-live="polite"
      style={{ marginVertical: space.xs }}
      onPress={onPress}
    >
      <StarBadge size={size} filled={isAtTarget}>
        <AppText
          type="display"
          tone={isAtTarget ? 'onAccent' : 'accent'}
          scale={fittingSize(size, written.length) / typeStyles.display.size}
          maxScale={1}
          testID={testID}
          centred
        >
          {written}
        </AppText>
      </StarBadge>
    </Tappable>
  );
}
