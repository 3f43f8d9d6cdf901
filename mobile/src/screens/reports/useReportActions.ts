import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { fetchViewerUrl, resendReport } from '../../api/reports';
import { useConfirm, useToast, type Action } from '../../components';
import { getReportState, isBuilt } from '../../domain/reportState';
import { usePdfShare } from '../../hooks/reports/usePdfShare';
import { useApiClient } from '../../hooks/useApiClient';
import { useLocalStore } from '../../hooks/useLocalStore';
import { useMember } from '../../hooks/useMember';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useFormat } from '../../i18n';
import type { ReportSummary } from '../../storage/queries/reports';

function useCopyLinkAction(report: ReportSummary): Action {
  const { t } = useTranslation('reports');
  const client = useApiClient();
  const showToast = useToast();
  const copy = useOnlineMutation(async (reportId: string) => {
    await Clipboard.setStringAsync(await fetchViewerUrl(client, reportId));
    showToast({ message: t('linkCopied'), tone: 'success' });
  });
  return { label: t('copyLink'), icon: 'link-variant', onPress: () => copy.run(report.id) };
}

function useResendAction(report: ReportSummary): Action {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const client = useApiClient();
  const { generateId } = useLocalStore();
  const confirm = useConfirm();
  const guard = useWriteGuard();
  // The id is the input: the list may recycle this card while the confirmation is open.
  const resend = useOnlineMutation((reportId: string) =>
    resendReport(client, reportId, { id: generateId() }),
  );
  const sendingKind = report.recipientCount > 0 ? 'resend' : 'send';
  const kind = report.hasRecipients ? sendingKind : 'rebuild';

  async function confirmAndResend(): Promise<void> {
    const subject = { property: report.name, month: format.monthYear(report.month) };
    const isConfirmed = await confirm({
      title: t(`delivery.${kind}.title`),
      message: `${t(`delivery.${kind}.message`, subject)} ${t('revocationWarning')}`,
      confirmLabel: t(`delivery.${kind}.confirm`),
    });
    if (isConfirmed) await resend.run(report.id);
  }

  const icon = kind === 'rebuild' ? 'refresh' : 'send-outline';
  return { label: t(`delivery.${kind}.action`), icon, onPress: guard(confirmAndResend) };
}

/** The commands on a report's card, which depend on its state and on the member's role. */
export function useReportActions(report: ReportSummary): Action[] {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const guard = useWriteGuard();
  const pdf = usePdfShare();
  const isAdmin = useMember().role === 'admin';
  const copyLink = useCopyLinkAction(report);
  const resend = useResendAction(report);
  const openPdf: Action = {
    label: t('openPdf'),
    icon: 'file-pdf-box',
    onPress: () => pdf.openReport(report.id),
  };
  const addRecipient: Action = {
    label: t('addRecipient'),
    icon: 'account-plus-outline',
    onPress: guard(() =>
      navigation.navigate('PropertySettings', {
        propertyId: report.propertyId,
        action: 'addRecipient',
      }),
    ),
  };

  const state = getReportState(report);
  const allActions = [openPdf, copyLink, resend];
  if (state === 'sending') return allActions.map((action) => ({ ...action, disabled: true }));
  if (!isBuilt(state)) return [resend];
  const needsRecipient = state === 'noRecipients' && !report.hasRecipients;
  if (!needsRecipient || !isAdmin || !report.isPropertyActive) return allActions;
  return report.outdated ? [openPdf, addRecipient, resend] : [openPdf, addRecipient];
}
