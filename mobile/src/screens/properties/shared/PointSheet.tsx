import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  FormSheet,
  requiredText,
  useAppForm,
  useIsFormDirty,
  validateWith,
  z,
} from '../../../components';
import { findMissingLabels, normalizeLabel } from '../../../domain/checklists';
import { MAX_LABEL_LENGTH } from '../../../domain/limits';

interface PointSheetProps {
  /** The label to edit. Without it the sheet adds points. */
  label?: string;
  /** The labels of the checklist's other points. */
  otherLabels: string[];
  error?: string;
  /** Returns whether the label was saved. */
  onSave: (label: string) => boolean | Promise<boolean>;
  onClose: () => void;
}

export function PointSheet({
  label,
  otherLabels,
  error,
  onSave,
  onClose,
}: PointSheetProps): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const [addedLabel, setAddedLabel] = useState<string | null>(null);
  const isNew = label === undefined;
  // After a series of points, submitting the empty field closes the sheet.
  const textSchema = addedLabel
    ? z.string().trim().max(MAX_LABEL_LENGTH)
    : requiredText(MAX_LABEL_LENGTH);
  const labelSchema = textSchema.refine(
    (text) => findMissingLabels([text], otherLabels).length > 0,
    t('point.duplicate'),
  );
  const form = useAppForm({
    defaultValues: { label: label ?? '' },
    ...validateWith(z.object({ label: labelSchema })),
    onSubmitMeta: { keepsOpen: false },
    onSubmit: async ({ value, meta, formApi }) => {
      const savedLabel = normalizeLabel(value.label);
      if (savedLabel === '') return onClose();
      if (!(await onSave(savedLabel))) return;
      if (!meta.keepsOpen) return onClose();
      setAddedLabel(savedLabel);
      formApi.reset();
    },
  });
  const isFinished = !useIsFormDirty(form) && addedLabel !== null;
  const saveAndContinue = () => form.handleSubmit({ keepsOpen: isNew });

  return (
    <FormSheet
      form={form}
      title={isNew ? t('point.add') : t('point.edit')}
      submitLabel={isFinished ? t('common:done') : undefined}
      error={error}
      onClose={onClose}
    >
      {addedLabel && <Banner tone="success" message={t('point.added', { label: addedLabel })} />}
      <form.AppField name="label">
        {(field) => (
          <field.Text
            label={t('point.label')}
            hint={t('point.hint')}
            autoFocus
            returnKeyType={isNew ? 'next' : 'done'}
            submitBehavior="submit"
            onSubmitEditing={saveAndContinue}
          />
        )}
      </form.AppField>
      {isNew && (
        <Button
          variant="outlined"
          icon="plus"
          label={t('point.saveAndContinue')}
          onPress={saveAndContinue}
        />
      )}
    </FormSheet>
  );
}
