import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { StarBadge } from '../../components/StarBadge';
import { Tappable } from '../../components/Tappable';
import type { Dhikr } from '../../content/adhkar/types';
import { countInWords } from '../../language/countInWords';
import type { Language } from '../../language/language';
import { useLanguage } from '../../language/LanguageProvider';
import type { Target } from '../../rules/counter';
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

/** From here on, the count and its target need a line each. */
const LONG_TARGET = 1000;

function writtenCount({ t, format }: Language, done: number, total: Target): string {
  if (total === null) return format.number(done);
  return total < LONG_TARGET ? format.fraction(done, total) : t('adhkar.cards.longFraction', { done, total });
}

/** The largest type in which the text stays inside the star. */
function fittingSize(starSize: number, text: string): number {
  const lengths = text.split('\n').map((line) => line.length);
  return (starSize * (lengths.length > 1 ? 1.1 : 1.4)) / Math.max(...lengths, 6);
}

export function CountStar({ dhikr, onPress, testID }: Props): ReactElement {
  const language = useLanguage();
  const done = useAppSelector((state) => selectCount(state, dhikr));
  const size = clamp(Math.round(useWindowDimensions().height * SHARE_OF_SCREEN), SIZES);
  const total = dhikr.targetCount;
  const written = writtenCount(language, done, total);
  const isAtTarget = done === total;
  return (
    <Tappable
      testID="dhikr-counter"
      aria-label={language.t('adhkar.cards.count', { spoken: countInWords(language, done, total) })}
      aria-live="polite"
      style={{ marginVertical: space.xs }}
      onPress={onPress}
    >
      <StarBadge size={size} filled={isAtTarget}>
        <AppText
          type="display"
          tone={isAtTarget ? 'onAccent' : 'accent'}
          scale={fittingSize(size, written) / typeStyles.display.size}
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
