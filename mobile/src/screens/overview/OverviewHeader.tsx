import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, HeaderBand, ProgressRing, Row, Text } from '../../components';
import { SyncButton } from '../../components/sync/SyncButton';
import { getBerlinTime } from '../../domain/calendar';
import type { Overview } from '../../domain/overview';
import { useLocalStore } from '../../hooks/useLocalStore';
import { useToday } from '../../hooks/useToday';
import { useTrial } from '../../hooks/useTrial';
import { useFormat } from '../../i18n';
import { spacing } from '../../theme';
import { useTrialLabel } from '../settings/useTrialLabel';
import { ScanButton } from './ScanButton';

function getDayPeriod(time: string): 'morning' | 'day' | 'evening' {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'day' : 'evening';
}

function MonthProgress({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation('overview');
  const format = useFormat();
  const month = format.month(useToday().slice(0, 7));
  const { areaCount, inspectedCount, businessDaysLeft, complianceRate } = overview;
  const dueCount = areaCount - inspectedCount;
  const daysLeft =
    businessDaysLeft > 0
      ? t('progress.daysLeft', { count: businessDaysLeft })
      : t('progress.ending');
  const details = [
    dueCount > 0 && daysLeft,
    complianceRate !== null && t('progress.rate', { rate: format.rate(complianceRate) }),
  ];
  return (
    <Row gap={spacing.md}>
      <ProgressRing
        onHeader
        progress={inspectedCount / areaCount}
        label={`${inspectedCount}/${areaCount}`}
        accessibilityLabel={t('progress.ring', { inspectedCount, count: areaCount })}
      />
      <Column gap={0} flex>
        <Text variant="bodyStrong" color="onHeader" maxFontSizeMultiplier={1.3}>
          {dueCount > 0
            ? t('progress.areasLeft', { count: dueCount, month })
            : t('progress.complete', { month })}
        </Text>
        <Text variant="secondary" color="onHeader" maxFontSizeMultiplier={1.3}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}

/** Keeps the band at its final height while the overview loads. */
function MonthProgressSkeleton(): ReactElement {
  return (
    <View aria-hidden>
      <ProgressRing onHeader progress={0} label="" />
    </View>
  );
}

interface OverviewHeaderProps {
  isLoading: boolean;
  overview: Overview | undefined;
  /** Hides the month's progress, to leave room above the keyboard. */
  isCompact: boolean;
}

export function OverviewHeader({
  overview,
  isLoading,
  isCompact,
}: OverviewHeaderProps): ReactElement {
  const { t } = useTranslation('overview');
  const format = useFormat();
  const { clock } = useLocalStore();
  const today = useToday();
  const isTrial = useTrial().status === 'trial';
  const trialLabel = useTrialLabel();
  const isEmpty = overview?.properties.length === 0;
  const actions = (
    <>
      {!isEmpty && <ScanButton />}
      <SyncButton />
    </>
  );
  return (
    <HeaderBand
      eyebrow={isTrial ? trialLabel : format.fullDate(today)}
      title={isEmpty ? t('welcome') : t(`greeting.${getDayPeriod(getBerlinTime(clock.now()))}`)}
      actions={actions}
    >
      {isLoading && <MonthProgressSkeleton />}
      {overview && overview.areaCount > 0 && !isCompact && <MonthProgress overview={overview} />}
    </HeaderBand>
  );
}
