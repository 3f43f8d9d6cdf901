import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { fetchViewerUrl } from '../../api/reports';
import { Button } from '../../components';
import { usePdfShare } from '../../hooks/reports/usePdfShare';
import { useApiClient } from '../../hooks/useApiClient';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';

/** Opens the page that the client sees, or passes the PDF on to another app. */
export function ReportSharing({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation('reports');
  const client = useApiClient();
  const pdf = usePdfShare();
  const viewer = useOnlineMutation(async () =>
    Linking.openURL(await fetchViewerUrl(client, reportId)),
  );
  return (
    <>
      <Button variant="outlined" icon="open-in-new" label={t('openViewer')} onPress={viewer.run} />
      <Button
        variant="outlined"
        icon="share-variant-outline"
        label={t('sharePdf')}
        onPress={() => pdf.shareReport(reportId)}
      />
    </>
  );
}
