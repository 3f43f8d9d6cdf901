import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import type { InspectionResult } from '../../domain/inspection';
import { usePdfShare } from '../../hooks/reports/usePdfShare';

/** The server renders the PDF, so the button is disabled until the inspection has synced. */
export function SharePdfButton({ inspection }: Pick<InspectionResult, 'inspection'>): ReactElement {
  const { t } = useTranslation('inspection');
  const pdf = usePdfShare();
  return (
    <Button
      variant={inspection.isPending ? 'muted' : 'outlined'}
      icon="share-variant-outline"
      label={t('pdf.share')}
      disabled={inspection.isPending}
      onPress={() => pdf.shareInspection(inspection.id)}
    />
  );
}
