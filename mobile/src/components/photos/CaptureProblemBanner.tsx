import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoDraftEditor } from '../../hooks/photos/usePhotoDraft';
import { useAdapters } from '../../providers/AdaptersProvider';
import { Banner } from '../Banner';

/** Explains why the last photo or edit did not reach the draft. */
export function CaptureProblemBanner({
  editor,
}: {
  editor: PhotoDraftEditor;
}): ReactElement | null {
  const { t } = useTranslation('photos');
  const { camera } = useAdapters();
  switch (editor.problem) {
    case 'permission':
      return (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          title={t('permission.title')}
          message={t('permission.message')}
          action={{ label: t('permission.openSettings'), onPress: () => camera.openSettings() }}
        />
      );
    case 'photo':
      return (
        <Banner
          tone="error"
          title={t('damaged.title')}
          message={t('damaged.message')}
          action={{ label: t('damaged.retake'), onPress: editor.takePhoto }}
        />
      );
    case 'storage':
      return <Banner tone="error" title={t('storage.title')} message={t('storage.message')} />;
    case null:
      return null;
  }
}
