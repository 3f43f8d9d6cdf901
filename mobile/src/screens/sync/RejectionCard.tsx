import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, type Action } from '../../components';
import { PhotoStrip } from '../../components/photos';
import { listPhotoKeys, listRatedPoints } from '../../domain/changes';
import { toPhotos } from '../../domain/photos';
import type { Rejection } from '../../sync/outboxSummary';
import { spacing } from '../../theme';
import { AttentionCard } from './AttentionCard';
import { describeChanges } from './describeChanges';
import { getRejectionReason, getRejectionTitle } from './describeRejection';
import { useRecovery } from './useRecovery';

function useRecoveryAction({ code, changes, subjectId }: Rejection): Action | null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const recover = useRecovery();
  const changeIds = changes.map((change) => change.id);
  if (code === 'task_status_changed') {
    const onPress = () => navigation.navigate('TaskDetail', { taskId: subjectId });
    return { label: t('action.openTask'), icon: 'eye-outline', onPress };
  }
  if (code !== 'inspection_completed' && code !== 'inspection_discarded') {
    const onPress = () => recover((commands) => commands.retryRejected(changeIds));
    return { label: t('action.sendAgain'), icon: 'sync', onPress };
  }
  if (listRatedPoints(changes).length === 0) return null;
  const onPress = () =>
    recover(async (commands) => {
      await commands.moveRatingsToNewInspection(subjectId, changeIds);
      navigation.navigate('Inspection', { areaId: subjectId });
    });
  return { label: t('action.keepAsNew'), icon: 'clipboard-plus-outline', onPress };
}

export function RejectionCard({ rejection }: { rejection: Rejection }): ReactElement {
  const { t } = useTranslation('sync');
  const recover = useRecovery();
  const recoveryAction = useRecoveryAction(rejection);
  const { changes, subject } = rejection;
  const content = describeChanges(t, changes);
  const photoKeys = listPhotoKeys(changes);
  const hasContent = photoKeys.length > 0 || listRatedPoints(changes).length > 0;
  const confirmation = {
    title: t('confirmDiscard.title'),
    message: t('confirmDiscard.message', { title: subject.title, content }),
    confirmLabel: t('action.discard'),
    destructive: true,
  };
  const dismiss: Action = {
    label: hasContent ? t('action.discard') : t('action.dismiss'),
    icon: 'close',
    onPress: () =>
      recover(
        (commands) => commands.dismissRejected(changes.map(({ id }) => id)),
        hasContent ? confirmation : undefined,
      ),
  };
  return (
    <AttentionCard
      title={getRejectionTitle(t, rejection)}
      message={getRejectionReason(t, rejection)}
      actions={recoveryAction ? [recoveryAction, dismiss] : [dismiss]}
    >
      {hasContent && (
        <View style={styles.content}>
          <Text variant="label">{content}</Text>
          {photoKeys.length > 0 && (
            <PhotoStrip photos={toPhotos(photoKeys)} title={subject.title} />
          )}
        </View>
      )}
    </AttentionCard>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, paddingTop: spacing.xs } });
