import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { countResults, type InspectionResult } from '../../domain/inspection';
import { usePropertyDetail } from '../../hooks/properties/usePropertyQueries';

/** Warns that the defects of a completed inspection become tasks that nobody receives. */
export function NoForemanBanner({ result }: { result: InspectionResult }): ReactElement | null {
  const { inspection, ratings, tasks } = result;
  const { t } = useTranslation('inspection');
  const navigation = useNavigation();
  const { data: property } = usePropertyDetail(inspection.propertyId);
  if (property?.defaultForemanId !== null || countResults(ratings).deficientCount === 0)
    return null;

  const action = {
    label: t('completed.assignTasks'),
    onPress: () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Tasks', params: { filter: 'unassigned' } },
        { pop: true },
      ),
  };
  return (
    <Banner
      tone="warning"
      icon="account-alert-outline"
      title={t('completed.noForemanTitle')}
      message={t('completed.noForemanMessage')}
      action={tasks.length > 0 ? action : undefined}
    />
  );
}
