import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateProperty } from '../../../api/properties';
import type { Member, Property } from '../../../api/types';
import {
  Avatar,
  Button,
  FormSheet,
  IconRow,
  OptionRow,
  SheetRows,
  Text,
  useAppForm,
} from '../../../components';
import { useApiClient } from '../../../hooks/useApiClient';
import { useMembers } from '../../../hooks/useMembers';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import { InvitationSheet } from '../../team/InvitationSheet';

export function SiteManagersRow({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation('properties');
  const guard = useWriteGuard();
  const { data: members = [] } = useMembers();
  const [sheet, setSheet] = useState<'assign' | 'invite' | null>(null);
  const isAssigned = (member: Member) => property.siteManagerIds.includes(member.id);
  const candidates = members.filter(
    (member) => member.active && (member.role === 'siteManager' || isAssigned(member)),
  );
  const names = candidates.filter(isAssigned).map((member) => member.name);
  const close = () => setSheet(null);
  return (
    <>
      <IconRow
        icon="account-tie-outline"
        title={t('siteManagers.title')}
        subtitle={names.join(', ') || t('siteManagers.none')}
        onPress={guard(() => setSheet(candidates.length > 0 ? 'assign' : 'invite'))}
      />
      {sheet === 'invite' && <InvitationSheet propertyIds={[property.id]} onClose={close} />}
      {sheet === 'assign' && (
        <SiteManagersSheet
          property={property}
          candidates={candidates}
          onInvite={() => setSheet('invite')}
          onClose={close}
        />
      )}
    </>
  );
}

interface SiteManagersSheetProps {
  property: Property;
  candidates: Member[];
  onInvite: () => void;
  onClose: () => void;
}

function SiteManagersSheet({
  property,
  candidates,
  onInvite,
  onClose,
}: SiteManagersSheetProps): ReactElement {
  const { t } = useTranslation('properties');
  const client = useApiClient();
  const save = useOnlineMutation(
    (siteManagerIds: string[]) => updateProperty(client, property.id, { siteManagerIds }),
    { errorDisplay: 'inline', onSuccess: onClose },
  );
  const form = useAppForm({
    defaultValues: { ids: property.siteManagerIds },
    onSubmit: ({ value }) => save.run(value.ids),
  });
  return (
    <FormSheet
      form={form}
      title={t('siteManagers.title')}
      error={save.errorMessage}
      onClose={onClose}
    >
      <Text variant="secondary">{t('siteManagers.hint')}</Text>
      <form.AppField name="ids">
        {({ state: { value: ids }, handleChange }) => (
          <SheetRows>
            {candidates.map(({ id, name }) => (
              <OptionRow
                key={id}
                multiple
                title={name}
                leading={<Avatar name={name} />}
                selected={ids.includes(id)}
                onPress={() =>
                  handleChange(
                    ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
                  )
                }
              />
            ))}
          </SheetRows>
        )}
      </form.AppField>
      <Button variant="outlined" icon="plus" label={t('siteManagers.invite')} onPress={onInvite} />
    </FormSheet>
  );
}
