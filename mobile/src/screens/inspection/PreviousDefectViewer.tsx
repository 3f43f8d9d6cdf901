import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Sheet, Text } from '../../components';
import { PhotoGallery } from '../../components/photos';
import { toPhotos } from '../../domain/photos';
import { useFormat } from '../../i18n';
import type { PreviousDefect } from '../../storage/queries/inspection';

interface PreviousDefectViewerProps {
  label: string;
  defect: PreviousDefect;
  onClose: () => void;
}

export function PreviousDefectViewer(props: PreviousDefectViewerProps): ReactElement {
  const { label, defect, onClose } = props;
  const { t } = useTranslation('inspection');
  const format = useFormat();
  const foundOn = t('previous.foundOn', { date: format.date(defect.foundAt) });
  if (defect.photoKeys.length > 0) {
    return (
      <PhotoGallery
        photos={toPhotos(defect.photoKeys, defect.photoMarks)}
        title={label}
        caption={defect.note ? `${foundOn}\n${defect.note}` : foundOn}
        onClose={onClose}
      />
    );
  }
  const badge = <Badge icon="history" tone="warning" label={t(`previous.${defect.source}`)} />;
  return (
    <Sheet title={label} header={badge} onClose={onClose}>
      <Text>{defect.note}</Text>
      <Text variant="secondary">{foundOn}</Text>
    </Sheet>
  );
}
