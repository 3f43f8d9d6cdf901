import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateProperty } from '../../../api/properties';
import type { Locale, Property } from '../../../api/types';
import { IconRow, OptionSheet, z } from '../../../components';
import { parseTargetRate } from '../../../domain/targetRate';
import { useApiClient } from '../../../hooks/useApiClient';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import { useFormat, useLanguageOptions } from '../../../i18n';
import { TextSheet } from '../shared/TextSheet';

export function ReportLanguageRow({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const client = useApiClient();
  const guard = useWriteGuard();
  const [isOpen, setIsOpen] = useState(false);
  const languageOptions = useLanguageOptions();
  const save = useOnlineMutation((reportLocale: Locale) =>
    updateProperty(client, property.id, { reportLocale }),
  );
  return (
    <>
      <IconRow
        icon="translate"
        title={t('settings.reportLanguage')}
        subtitle={t(`common:language.${property.reportLocale}`)}
        disabled={save.isPending}
        onPress={guard(() => setIsOpen(true))}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.reportLanguage')}
          options={languageOptions}
          value={property.reportLocale}
          onSelect={save.run}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function TargetRateRow({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation('properties');
  const format = useFormat();
  const client = useApiClient();
  const guard = useWriteGuard();
  const [isOpen, setIsOpen] = useState(false);
  const { targetRate } = property;
  return (
    <>
      <IconRow
        icon="target"
        title={t('target.title')}
        subtitle={targetRate === null ? t('target.none') : format.rate(targetRate)}
        onPress={guard(() => setIsOpen(true))}
      />
      {isOpen && (
        <TextSheet
          title={t('target.title')}
          label={t('target.label')}
          hint={t('target.hint')}
          inputMode="decimal"
          initialText={targetRate === null ? '' : format.number(targetRate, 1)}
          schema={z
            .string()
            .refine((text) => !Number.isNaN(parseTargetRate(text)), t('target.invalid'))}
          sendRequest={(text) =>
            updateProperty(client, property.id, { targetRate: parseTargetRate(text) })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
