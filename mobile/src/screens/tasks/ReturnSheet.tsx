import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Chip, ChipRow, FormSheet, useAppForm, validateWith } from '../../components';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { useErrorMessage } from '../../i18n';

const SUGGESTIONS = ['stillDirty', 'unclearPhoto', 'wrongSpot'] as const;

interface ReturnSheetProps {
  /** Rejects when the return could not be stored. */
  onReturn: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function ReturnSheet({ onReturn, onClose }: ReturnSheetProps): ReactElement {
  const { t } = useTranslation('tasks');
  const getErrorMessage = useErrorMessage();
  const [saveError, setSaveError] = useState<string | null>(null);
  const reason = z.string().trim().min(1, t('review.reasonRequired')).max(MAX_NOTE_LENGTH);
  const form = useAppForm({
    defaultValues: { reason: '' },
    ...validateWith(z.object({ reason })),
    onSubmit: ({ value }) =>
      onReturn(value.reason.trim()).catch((error) => setSaveError(getErrorMessage(error))),
  });

  function appendReason(text: string): void {
    form.setFieldValue('reason', (current) => [current.trim(), text].filter(Boolean).join(', '));
  }

  return (
    <FormSheet
      form={form}
      title={t('review.returnTitle')}
      submitLabel={t('review.returnTitle')}
      error={saveError}
      onClose={onClose}
    >
      <ChipRow>
        {SUGGESTIONS.map((name) => {
          const label = t(`review.suggestion.${name}`);
          return <Chip key={name} label={label} onPress={() => appendReason(label)} />;
        })}
      </ChipRow>
      <form.AppField name="reason">
        {(field) => <field.Text label={t('review.reason')} multiline />}
      </form.AppField>
    </FormSheet>
  );
}
