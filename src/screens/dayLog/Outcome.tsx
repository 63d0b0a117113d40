import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { layout } from '../../components/layout';
import { Row } from '../../components/Row';
import { StatusMark } from '../../components/StatusMark';
import { useLanguage } from '../../language/LanguageProvider';
import { pagesAndCategories } from '../../language/wirdPhrases';
import { type Effort, statusOf } from '../../rules/wird/logs';
import type { Portion } from '../../rules/wird/plans';
import { remainderOf } from '../../rules/wird/proposals';

interface Props {
  readonly effort: Effort;
  readonly portion: Portion;
}

/** The status that saving would give, and what remains. */
export function Outcome({ effort, portion }: Props): ReactElement {
  const language = useLanguage();
  const status = statusOf(effort, portion);
  const { pages, categoryIds } = remainderOf(effort, portion);
  return (
    <Row centred>
      <StatusMark status={status} />
      <AppText
        type="caption"
        maxScale={1.3}
        numberOfLines={2}
        aria-live="polite"
        testID="log-outcome"
        style={layout.shrink}
      >
        {language.t(`wird.log.outcome.${status}`, { rest: pagesAndCategories(language, pages, categoryIds) })}
      </AppText>
    </Row>
  );
}
