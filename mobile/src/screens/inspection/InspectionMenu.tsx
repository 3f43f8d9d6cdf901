import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, useConfirm, useToast, type MenuItem } from '../../components';
import { useRateRest } from '../../hooks/inspection/useRateRest';
import { useCommands } from '../../hooks/useCommands';
import { useMember } from '../../hooks/useMember';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { AreaChecklist } from '../../storage/queries/inspection';

export function InspectionMenu({ checklist }: { checklist: AreaChecklist }): ReactElement {
  const { area, inspection, entries } = checklist;
  const { t } = useTranslation('inspection');
  const navigation = useNavigation();
  const member = useMember();
  const commands = useCommands();
  const guard = useWriteGuard();
  const confirm = useConfirm();
  const showToast = useToast();
  const rateRest = useRateRest(area.id);

  async function discard(inspectionId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message', { areaName: area.name }),
      confirmLabel: t('discard.action'),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await commands.discardInspection(inspectionId);
      navigation.goBack();
      showToast({ message: t('discard.done') });
    } catch {
      showToast({ tone: 'error', message: t('saveFailed') });
    }
  }

  const items: MenuItem[] = [
    {
      label: t('rateRest.action'),
      icon: 'check-all',
      disabled: entries.every((entry) => entry.rating || entry.hasDraft),
      onPress: guard(rateRest),
    },
  ];
  if (inspection && (inspection.inspectorId === member.id || member.role === 'admin')) {
    items.push({
      label: t('discard.action'),
      icon: 'trash-can-outline',
      destructive: true,
      onPress: guard(() => discard(inspection.id)),
    });
  }
  return <ActionMenu title={area.name} items={items} />;
}
