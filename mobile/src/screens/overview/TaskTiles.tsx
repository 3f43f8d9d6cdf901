import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, StatTile } from '../../components';
import { useTaskCounts } from '../../hooks/useTaskCounts';

const TILES = [
  { filter: 'overdue', tone: 'error' },
  { filter: 'inReview', tone: 'primary' },
  { filter: 'unassigned', tone: 'warning' },
] as const;

export function TaskTiles(): ReactElement {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  const counts = useTaskCounts();
  return (
    <Row>
      {TILES.map(({ filter, tone }) => (
        <StatTile
          key={filter}
          value={counts[filter]}
          label={t(`tile.${filter}`)}
          tone={counts[filter] > 0 ? tone : 'neutral'}
          onPress={() => navigation.navigate('Tabs', { screen: 'Tasks', params: { filter } })}
        />
      ))}
    </Row>
  );
}
