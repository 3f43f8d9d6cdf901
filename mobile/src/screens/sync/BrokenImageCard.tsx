import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, useConfirm, type Action } from '../../components';
import { useAdapters } from '../../providers/AdaptersProvider';
import type { Commands } from '../../sync/commands';
import type { BrokenImage } from '../../sync/outboxSummary';
import { AttentionCard } from './AttentionCard';
import { SignAgainSheet } from './SignAgainSheet';
import { useRecovery } from './useRecovery';

function useImageActions(image: BrokenImage, openSignaturePad: () => void): Action[] {
  const { t } = useTranslation(['sync', 'photos']);
  const { camera } = useAdapters();
  const confirm = useConfirm();
  const recover = useRecovery();

  async function retakePhoto(commands: Commands): Promise<void> {
    if ((await camera.requestPermission()) !== 'granted') {
      const shouldOpenSettings = await confirm({
        title: t('photos:permission.title'),
        message: t('photos:permission.message'),
        confirmLabel: t('photos:permission.openSettings'),
      });
      return shouldOpenSettings ? camera.openSettings() : undefined;
    }
    const photo = await camera.takePhoto();
    if (!photo) return;
    const newKey = await commands.importMedia(photo.uri, 'photo');
    await commands.replaceMedia(image.key, { newKey });
  }

  const retake: Action = {
    label: t('action.retake'),
    icon: 'camera-outline',
    onPress: () => recover(retakePhoto),
  };
  const signAgain: Action = {
    label: t('action.signAgain'),
    icon: 'draw',
    onPress: openSignaturePad,
  };
  const sendWithout: Action = {
    label: t('action.sendWithout'),
    icon: 'send-outline',
    onPress: () =>
      recover((commands) =>
        commands.replaceMedia(image.key, { newKey: null, fallbackNote: t('broken.fallbackNote') }),
      ),
  };
  const withdraw: Action = {
    label: t('action.withdraw'),
    icon: 'undo',
    onPress: () =>
      recover((commands) => commands.withdrawQueued(image.changes.map(({ id }) => id))),
  };
  return {
    photo: [retake, sendWithout],
    onlyProof: [retake, withdraw],
    managerSignature: [signAgain],
    contactSignature: [signAgain, sendWithout],
  }[image.usage];
}

export function BrokenImageCard({ image }: { image: BrokenImage }): ReactElement {
  const { t } = useTranslation('sync');
  const [isSigning, setIsSigning] = useState(false);
  const actions = useImageActions(image, () => setIsSigning(true));
  const { title, location } = image.subject;
  return (
    <>
      <AttentionCard
        title={t(`broken.title.${image.usage}`)}
        message={t(`broken.${image.status}`, { title })}
        actions={actions}
      >
        <Text variant="label">{image.pointLabel ?? location}</Text>
      </AttentionCard>
      {isSigning && <SignAgainSheet image={image} onClose={() => setIsSigning(false)} />}
    </>
  );
}
