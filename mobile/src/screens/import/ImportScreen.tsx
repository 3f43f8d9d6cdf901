import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, IconButton } from '../../components';
import { useChecklistFile } from '../../hooks/properties/useChecklistFile';
import type { RootScreenProps } from '../../navigation/types';
import { FileChooser } from './FileChooser';
import { ImportPreview } from './ImportPreview';

export function ImportScreen({ route }: RootScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation('import');
  const { file, pickFile } = useChecklistFile();
  const pickButton = (
    <IconButton icon="folder-open-outline" label={t('pickAnother')} onPress={pickFile} />
  );
  const header = (
    <Header title={t('title')} subtitle={file.name} actions={file.checklist && pickButton} />
  );
  if (!file.checklist)
    return <FileChooser header={header} problem={file.problem} onPick={pickFile} />;
  return (
    <ImportPreview
      header={header}
      propertyId={route.params.propertyId}
      checklist={file.checklist}
    />
  );
}
