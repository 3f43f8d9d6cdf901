import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchHolidayRegions, setHolidayRegion } from '../../api/holidays';
import { Card, SelectField } from '../../components';
import { useApiClient } from '../../hooks/useApiClient';
import { useCompany } from '../../hooks/useCompany';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { useOnlineQuery } from '../../hooks/useOnlineQuery';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useErrorMessage, useLanguage } from '../../i18n';

export function HolidayRegionField(): ReactElement {
  const { t } = useTranslation('settings');
  const client = useApiClient();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const guard = useWriteGuard();
  const { holidayRegion } = useCompany();
  const regions = useOnlineQuery(['holidayRegions'], fetchHolidayRegions);
  const save = useOnlineMutation((region: string | null) => setHolidayRegion(client, region));
  const regionOptions = (regions.data ?? []).map((region) => ({
    value: region.code,
    label: language === 'de' ? region.nameDe : region.nameEn,
    description: t(`holidays.country.${region.country}`),
  }));
  return (
    <Card>
      <SelectField
        label={t('holidays.region')}
        hint={t('holidays.regionHint')}
        error={regions.isLoadingError ? getErrorMessage(regions.error) : undefined}
        value={save.isPending ? save.pendingInput : holidayRegion}
        // The region's name is known only once the list has loaded.
        placeholder={holidayRegion ?? undefined}
        options={[{ value: null, label: t('holidays.noRegion') }, ...regionOptions]}
        disabled={!regions.data || save.isPending}
        onChange={guard(save.run)}
      />
    </Card>
  );
}
