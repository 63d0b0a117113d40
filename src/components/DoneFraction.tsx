import type { ReactElement } from 'react';

import { useLanguage } from '../language/LanguageProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface Props {
  readonly done: number;
  /** Null shows the count alone. */
  readonly total: number | null;
  readonly finished: boolean;
  readonly testID?: string;
}

/** The end of a row: how much of it is done, with a tick once all of it is. */
export function DoneFraction({ done, total, finished, testID }: Props): ReactElement {
  const { t, format } = useLanguage();
  return (
    <Row>
      {finished && <Icon name="checkmark-circle" size={20} tone="accent" />}
      <AppText tone="muted" maxScale={1.3} testID={testID}>
        {total === null ? format.number(done) : t('adhkar.fraction', { done, total })}
      </AppText>
    </Row>
  );
}
