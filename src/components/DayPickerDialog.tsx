import type { ReactElement, ReactNode } from 'react';

import { useLanguage } from '../language/LanguageProvider';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props {
  readonly onChoose: () => void;
  readonly onCancel: () => void;
  readonly children: ReactNode;
}

export function DayPickerDialog({ onChoose, onCancel, children }: Props): ReactElement {
  const { t } = useLanguage();
  return (
    <Dialog
      title={t('wird.picker.title')}
      onClose={onCancel}
      actions={
        <>
          <Button label={t('wird.picker.choose')} testID="day-picker-choose" onPress={onChoose} />
          <Button label={t('common.cancel')} kind="plain" onPress={onCancel} />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
