import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateProperty } from '../../../api/properties';
import type { Member, Property } from '../../../api/types';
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
  const { data: members } = useMembers();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const save = useOnlineMutation((defaultForemanId: string | null) =>
    updateProperty(client, property.id, { defaultForemanId }),
  );
  const foremen = members?.filter((member) => member.role === 'foreman' && member.active);
  const currentForeman = foremen?.find((foreman) => foreman.id === property.defaultForemanId);
  return (
    <>
      <IconRow
        icon="account-hard-hat-outline"
        title={t('foreman.title')}
        subtitle={currentForeman?.name ?? t('foreman.missing')}
        disabled={save.isPending}
        onPress={guard(() => setIsOpen(true))}
      />
      {isOpen && foremen && (
        <ForemanSheet
          property={property}
          foremen={foremen}
          onSelect={save.run}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface ForemanSheetProps {
  property: Property;
  foremen: Member[];
  onSelect: (foremanId: string | null) => void;
  onClose: () => void;
}

/** Starts with the form for a new foreman when `foremen` is empty. */
function ForemanSheet({ property, foremen, onSelect, onClose }: ForemanSheetProps): ReactElement {
  const { t } = useTranslation('properties');
  const [isCreating, setIsCreating] = useState(foremen.length === 0);
  if (isCreating) return <CreateForemanSheet propertyIds={[property.id]} onClose={onClose} />;

  function selectForeman(foremanId: string | null): void {
    onClose();
    onSelect(foremanId);
  }

  const footer = (
    <Button
      variant="outlined"
      icon="plus"
      label={t('foreman.create')}
      onPress={() => setIsCreating(true)}
    />
  );
  return (
    <Sheet title={t('foreman.title')} footer={footer} onClose={onClose}>
      <Text variant="secondary">{t('foreman.hint')}</Text>
      <SheetRows>
        {foremen.map(({ id, name }) => (
          <OptionRow
            key={id}
            title={name}
            leading={<Avatar name={name} />}
            selected={id === property.defaultForemanId}
            onPress={() => selectForeman(id)}
          />
        ))}
        <OptionRow
          title={t('foreman.none')}
          leading={<IconTile icon="account-off-outline" tone="neutral" />}
          selected={property.defaultForemanId === null}
          onPress={() => selectForeman(null)}
        />
      </SheetRows>
    </Sheet>
  );
}
