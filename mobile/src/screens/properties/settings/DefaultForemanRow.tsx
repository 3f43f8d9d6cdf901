import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateProperty } from '../../../api/properties';
import type { Property } from '../../../api/types';
import {
  Avatar,
  Button,
  IconRow,
  IconTile,
  OptionRow,
  Sheet,
  SheetRows,
  Text,
} from '../../../components';
import { useApiClient } from '../../../hooks/useApiClient';
import { useMembers } from '../../../hooks/useMembers';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import { CreateForemanSheet } from '../../team/CreateForemanSheet';

interface DefaultForemanRowProps {
  property: Property;
  isInitiallyOpen: boolean;
}

export function DefaultForemanRow({
  property,
  isInitiallyOpen,
}: DefaultForemanRowProps): ReactElement {
  const { t } = useTranslation('properties');
  const client = useApiClient();
  const guard = useWriteGuard();
  const { data: members = [] } = useMembers();
  const [sheet, setSheet] = useState<'choose' | 'create' | null>(isInitiallyOpen ? 'choose' : null);
  const save = useOnlineMutation((defaultForemanId: string | null) =>
    updateProperty(client, property.id, { defaultForemanId }),
  );
  const foremen = members.filter((member) => member.role === 'foreman' && member.active);
  const currentForeman = foremen.find((foreman) => foreman.id === property.defaultForemanId);
  const close = () => setSheet(null);

  function selectForeman(foremanId: string | null): void {
    close();
    save.run(foremanId);
  }

  const createButton = (
    <Button
      variant={foremen.length === 0 ? 'filled' : 'outlined'}
      icon="plus"
      label={t('foreman.create')}
      onPress={() => setSheet('create')}
    />
  );
  return (
    <>
      <IconRow
        icon="account-hard-hat-outline"
        title={t('foreman.title')}
        subtitle={currentForeman?.name ?? t('foreman.missing')}
        disabled={save.isPending}
        onPress={guard(() => setSheet('choose'))}
      />
      {sheet === 'choose' && (
        <Sheet title={t('foreman.title')} footer={createButton} onClose={close}>
          <Text variant="secondary">{t('foreman.hint')}</Text>
          {foremen.length > 0 && (
            <SheetRows>
              {foremen.map(({ id, name }) => (
                <OptionRow
                  key={id}
                  title={name}
                  leading={<Avatar name={name} />}
                  selected={id === currentForeman?.id}
                  onPress={() => selectForeman(id)}
                />
              ))}
              <OptionRow
                title={t('foreman.none')}
                leading={<IconTile icon="account-off-outline" tone="neutral" />}
                selected={!currentForeman}
                onPress={() => selectForeman(null)}
              />
            </SheetRows>
          )}
        </Sheet>
      )}
      {sheet === 'create' && <CreateForemanSheet propertyIds={[property.id]} onClose={close} />}
    </>
  );
}
