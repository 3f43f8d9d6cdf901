import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  FilterChips,
  Header,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  SearchField,
} from '../../components';
import { addMonths } from '../../domain/calendar';
import { useCompanyInsights } from '../../hooks/insights/useInsights';
import { useToday } from '../../hooks/useToday';
import { useFormat } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { InsightsList } from './InsightsList';
import { TrendCardSkeleton } from './TrendCard';

const SEARCH_THRESHOLD = 10;

export function InsightsScreen({ navigation }: RootScreenProps<'Insights'>): ReactElement {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const currentMonth = useToday().slice(0, 7);
  const lastMonth = addMonths(currentMonth, -1);
  const isLastMonthEmpty = useCompanyInsights(lastMonth).data?.trend.points.at(-1)?.rate === null;
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const month = selectedMonth ?? (isLastMonthEmpty ? currentMonth : lastMonth);
  const query = useCompanyInsights(month);
  const [search, setSearch] = useState('');
  const isSearchable = search !== '' || (query.data?.properties.length ?? 0) > SEARCH_THRESHOLD;

  const monthOptions = [
    { value: lastMonth, label: format.month(lastMonth) },
    { value: currentMonth, label: t('monthSoFar', { month: format.month(currentMonth) }) },
  ];
  const header = (
    <Header title={t('title')}>
      <FilterChips options={monthOptions} value={month} onChange={setSelectedMonth} />
      {isSearchable && (
        <SearchField value={search} onChangeText={setSearch} placeholder={t('search')} />
      )}
    </Header>
  );
  const skeleton = (
    <>
      <TrendCardSkeleton />
      <ListSkeleton rowCount={4} />
    </>
  );
  const emptyState = (
    <ScrollContent>
      <EmptyState
        icon="chart-line"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Overview' }, { pop: true }),
        }}
      />
    </ScrollContent>
  );
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={skeleton}>
        {(insights) =>
          insights.trend.points.some((point) => point.rate !== null) ? (
            <InsightsList insights={insights} search={search} onRefresh={() => query.refetch()} />
          ) : (
            emptyState
          )
        }
      </QueryView>
    </Screen>
  );
}
