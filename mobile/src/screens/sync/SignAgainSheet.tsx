import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../components';
import type { BrokenImage } from '../../sync/outboxSummary';
import { SignatureField } from '../inspection/SignatureField';
import { useRecovery } from './useRecovery';

interface SignAgainSheetProps {
  image: BrokenImage;
  onClose(): void;
}

export function SignAgainSheet({ image, onClose }: SignAgainSheetProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const recover = useRecovery();
  const [dataUri, setDataUri] = useState<string | null>(null);
  const [isDrawing, setIsDrawing] = useState(false);

  const saveSignature = (uri: string): Promise<void> =>
    recover(async (commands) => {
      const newKey = await commands.importMedia(uri, 'signature');
      await commands.replaceMedia(image.key, { newKey });
      onClose();
    });

  return (
    <Sheet
      title={t('action.signAgain')}
      onClose={onClose}
      hasOwnGestures
      hasUnsavedChanges={isDrawing || dataUri !== null}
      footer={
        <Button
          label={t('common:save')}
          disabled={!dataUri}
          onPress={() => dataUri && saveSignature(dataUri)}
        />
      }
    >
      <SignatureField
        title={image.subject.title}
        padLabel={t('broken.padLabel')}
        value={dataUri}
        onChange={setDataUri}
        onDrawingChange={setIsDrawing}
      />
    </Sheet>
  );
}
