import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSyncState } from '../../hooks/useSyncState';
import { getOutboxStatus } from '../../sync/outboxSummary';
import { useAppTheme } from '../../theme';
import { IconButton } from '../IconButton';

const ICONS = {
  empty: 'cloud-check-outline',
  waiting: 'cloud-upload-outline',
  offline: 'cloud-off-outline',
  failed: 'cloud-refresh-outline',
  attention: 'cloud-alert-outline',
} as const;

function useSyncStatus(): keyof typeof ICONS {
  const isOnline = useSyncState((state) => state.isOnline);
  const hasFailed = useSyncState((state) => state.error !== null);
  const { data: outboxStatus = 'empty' } = useLiveQuery(['outboxStatus'], getOutboxStatus, {
    isLiveInBackground: true,
  });
  if (outboxStatus === 'attention') return outboxStatus;
  if (!isOnline) return 'offline';
  return outboxStatus === 'empty' && hasFailed ? 'failed' : outboxStatus;
}

/** The cloud icon of a header. It shows the state of the sync and opens its screen. */
export function SyncButton(): ReactElement {
  const { t } = useTranslation('sync');
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const status = useSyncStatus();
  return (
    <View>
      <IconButton
        icon={ICONS[status]}
        label={t(`button.${status}`)}
        onPress={() => navigation.navigate('SyncStatus')}
      />
      {status === 'attention' && (
        <View style={[styles.dot, { backgroundColor: colors.error, borderColor: colors.paper }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    borderRadius: 6,
    borderWidth: 1.5,
    height: 12,
    pointerEvents: 'none',
    position: 'absolute',
    right: 7,
    top: 9,
    width: 12,
  },
});
