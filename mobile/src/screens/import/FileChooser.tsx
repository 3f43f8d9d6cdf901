import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AdministrationNotice,
  Button,
  EmptyState,
  Screen,
  ScrollContent,
  Text,
  useToast,
} from '../../components';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../domain/checklistImport/errors';
import { XLSX_MIME_TYPE } from '../../domain/checklistImport/fileFormat';
import { createSampleFile } from '../../domain/checklistImport/sampleFile';
import type { FileProblem } from '../../hooks/properties/useChecklistFile';
import { useLocalStore } from '../../hooks/useLocalStore';
import { useErrorMessage, useLanguage } from '../../i18n';
import { useAdapters } from '../../providers/AdaptersProvider';
import { FormatExample } from './FormatExample';

const LIMITS = { maxRowCount: MAX_ROW_COUNT, maxMegabytes: MAX_FILE_MEGABYTES };

interface FileChooserProps {
  header: ReactNode;
  /** Why the previously picked file was refused. */
  problem?: FileProblem;
  onPick: () => Promise<void>;
}

export function FileChooser({ header, problem, onPick }: FileChooserProps): ReactElement {
  const { t } = useTranslation('import');
  const language = useLanguage();
  const { sharing } = useAdapters();
  const { files } = useLocalStore();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  async function shareSampleFile(): Promise<void> {
    const fileName = t('sample.fileName');
    try {
      await files.writeBytes(fileName, createSampleFile(language));
      await sharing.shareFile(files.getUri(fileName), XLSX_MIME_TYPE);
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
  }

  const footer = (
    <Button
      icon="folder-open-outline"
      label={problem ? t('pickAnother') : t('pick')}
      onPress={onPick}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <AdministrationNotice />
        {problem ? (
          <EmptyState
            icon="file-alert-outline"
            tone="error"
            title={t('refused')}
            message={t(`problem.${problem}`, LIMITS)}
          />
        ) : (
          <EmptyState
            icon="microsoft-excel"
            title={t('intro.title')}
            message={t('intro.message')}
          />
        )}
        <FormatExample />
        <Text variant="secondary" align="center">
          {t('intro.limits', LIMITS)}
        </Text>
        <Button
          variant="text"
          icon="tray-arrow-down"
          label={t('sample.share')}
          onPress={shareSampleFile}
        />
      </ScrollContent>
    </Screen>
  );
}
