import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteHoliday } from '../../api/holidays';
import type { Holiday } from '../../api/types';
import {
  AdministrationNotice,
  Button,
  Column,
  EmptyState,
  GroupItem,
  groupRows,
  Header,
  IconButton,
  List,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  useConfirm,
} from '../../components';
import { useApiClient } from '../../hooks/useApiClient';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { useToday } from '../../hooks/useToday';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useFormat } from '../../i18n';
import { listHolidaysFrom } from '../../storage/queries/holidays';
import { spacing } from '../../theme';
import { AddHolidaySheet } from './AddHolidaySheet';
import { HolidayRegionField } from './HolidayRegionField';

function HolidayRow({ holiday }: { holiday: Holiday }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const format = useFormat();
  const client = useApiClient();
  const confirm = useConfirm();
  const guard = useWriteGuard();
  const removal = useOnlineMutation(() => deleteHoliday(client, holiday.id));
  const values = { name: holiday.name ?? t('holidays.unnamed'), date: format.date(holiday.date) };

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('holidays.removeTitle', values),
      message: t('holidays.removeMessage'),
      confirmLabel: t('common:remove'),
      destructive: true,
    });
    if (isConfirmed) await removal.run();
  }

  return (
    <ListRow
      title={values.name}
      subtitle={format.fullDate(holiday.date)}
      style={{ paddingRight: spacing.xs, paddingVertical: spacing.sm }}
      trailing={
        <IconButton
          icon="delete-outline"
          color="textSecondary"
          label={t('holidays.remove', values)}
          onPress={guard(confirmRemoval)}
        />
      }
    />
  );
}

function HolidayList({ holidays }: { holidays: Holiday[] }): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <List
      data={groupRows(holidays, ({ date }) => date.slice(0, 'YYYY'.length))}
      keyExtractor={({ item }) => item.id}
      ListHeaderComponent={
        <Column>
          <AdministrationNotice />
          <HolidayRegionField />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="calendar-blank-outline"
          title={t('holidays.emptyTitle')}
          message={t('holidays.emptyMessage')}
        />
      }
      renderItem={({ item: row }) => (
        <>
          {row.isFirst && <SectionHeader title={row.group} />}
          <GroupItem position={row.position}>
            <HolidayRow holiday={row.item} />
          </GroupItem>
        </>
      )}
    />
  );
}

export function HolidaysScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const today = useToday();
  const guard = useWriteGuard();
  const query = useLiveQuery(['holidaysFrom', today], (reader) => listHolidaysFrom(reader, today));
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      header={<Header title={t('holidays.title')} subtitle={t('holidays.hint')} />}
      footer={
        <Button icon="plus" label={t('holidays.add')} onPress={guard(() => setIsAdding(true))} />
      }
    >
      <QueryView query={query}>{(holidays) => <HolidayList holidays={holidays} />}</QueryView>
      {isAdding && <AddHolidaySheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
