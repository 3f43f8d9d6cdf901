import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteArea } from '../../../api/checklists';
import { ActionMenu, type MenuItem } from '../../../components';
import { useApiClient } from '../../../hooks/useApiClient';
import { useMember } from '../../../hooks/useMember';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { AreaDetail } from '../../../storage/queries/areas';
import { useDeletion } from '../shared/useDeletion';
import { DuplicateAreaSheet, EditAreaSheet, SaveAsTemplateSheet } from './areaSheets';

const SHEETS = {
  edit: EditAreaSheet,
  duplicate: DuplicateAreaSheet,
  saveAsTemplate: SaveAsTemplateSheet,
};

interface AreaMenuProps {
  area: AreaDetail;
  templateAction: MenuItem;
}

export function AreaMenu({ area, templateAction }: AreaMenuProps): ReactElement {
  const { t } = useTranslation('properties');
  const navigation = useNavigation();
  const client = useApiClient();
  const guard = useWriteGuard();
  const confirmDeletion = useDeletion();
  const isAdmin = useMember().role === 'admin';
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];

  const deletion = {
    name: area.name,
    message: t('area.deleteMessage'),
    sendRequest: () => deleteArea(client, area.id),
    onDeleted: () => navigation.goBack(),
  };
  const saveAsTemplate: MenuItem = {
    label: t('area.saveAsTemplate'),
    icon: 'content-save-outline',
    disabled: area.points.length === 0,
    onPress: guard(() => setSheetName('saveAsTemplate')),
  };
  const items: MenuItem[] = [
    { label: t('area.edit'), icon: 'pencil-outline', onPress: guard(() => setSheetName('edit')) },
    templateAction,
    {
      label: t('area.duplicate'),
      icon: 'content-copy',
      onPress: guard(() => setSheetName('duplicate')),
    },
    ...(isAdmin ? [saveAsTemplate] : []),
    {
      label: t('area.delete'),
      icon: 'trash-can-outline',
      destructive: true,
      onPress: guard(() => confirmDeletion(deletion)),
    },
  ];
  return (
    <>
      <ActionMenu title={area.name} items={items} />
      {OpenSheet && <OpenSheet area={area} onClose={() => setSheetName(null)} />}
    </>
  );
}
