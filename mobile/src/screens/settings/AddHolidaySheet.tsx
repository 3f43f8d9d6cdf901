import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createHoliday, type HolidayCreation } from '../../api/holidays';
import { Field, FormSheet, useAppForm, validateWith, z } from '../../components';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useApiClient } from '../../hooks/useApiClient';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { useToday } from '../../hooks/useToday';
import { useAdapters } from '../../providers/AdaptersProvider';
import { DayPicker } from './DayPicker';

const schema = z.object({ date: z.string().min(1), name: z.string().trim().max(MAX_NAME_LENGTH) });

export function AddHolidaySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const client = useApiClient();
  const today = useToday();
  const [id] = useState(useAdapters().generateId);
  const save = useOnlineMutation((holiday: HolidayCreation) => createHoliday(client, holiday), {
    onSuccess: onClose,
    errorDisplay: 'inline',
  });
  const form = useAppForm({
    defaultValues: { date: '', name: '' },
    ...validateWith(schema),
    onSubmit: ({ value }) => save.run({ id, date: value.date, name: value.name.trim() || null }),
  });
  return (
    <FormSheet form={form} title={t('holidays.add')} error={save.errorMessage} onClose={onClose}>
      <form.AppField name="name">
        {(field) => <field.Text label={t('holidays.name')} />}
      </form.AppField>
      <form.AppField name="date">
        {({ state, handleChange }) => (
          <Field
            label={t('holidays.date')}
            hideLabel
            error={state.meta.isValid ? undefined : t('holidays.dateRequired')}
          >
            <DayPicker value={state.value} firstDay={today} onChange={handleChange} />
          </Field>
        )}
      </form.AppField>
    </FormSheet>
  );
}
