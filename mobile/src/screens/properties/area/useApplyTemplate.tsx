import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { applyTemplate } from '../../../api/checklists';
import { OptionSheet, useToast, type MenuItem } from '../../../components';
import { findMissingLabels } from '../../../domain/checklists';
import { useAllTemplates } from '../../../hooks/properties/useTemplates';
import { useApiClient } from '../../../hooks/useApiClient';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { AreaDetail } from '../../../storage/queries/areas';
import { useTemplateOptions } from '../shared/useTemplateOptions';

interface TemplateChooser {
  /** Opens `sheet`. */
  action: MenuItem;
  sheet: ReactNode;
  isPending: boolean;
}

export function useApplyTemplate(area: AreaDetail): TemplateChooser {
  const { t } = useTranslation('properties');
  const client = useApiClient();
  const guard = useWriteGuard();
  const showToast = useToast();
  const templates = useAllTemplates();
  const options = useTemplateOptions(templates);
  const [isOpen, setIsOpen] = useState(false);
  const apply = useOnlineMutation((labels: string[]) => applyTemplate(client, area.id, labels), {
    onSuccess: (_, labels) => showToast({ message: t('pointsAdded', { count: labels.length }) }),
  });

  function applyMissingPoints(templateId: string): void {
    const items = templates.find((template) => template.id === templateId)?.items ?? [];
    const labels = findMissingLabels(
      items,
      area.points.map((point) => point.label),
    );
    if (labels.length === 0) showToast({ message: t('area.templateAlreadyApplied') });
    else apply.run(labels);
  }

  const label = t('area.applyTemplate');
  return {
    action: { label, icon: 'playlist-plus', onPress: guard(() => setIsOpen(true)) },
    sheet: isOpen && (
      <OptionSheet
        title={label}
        options={options}
        onSelect={applyMissingPoints}
        onClose={() => setIsOpen(false)}
      />
    ),
    isPending: apply.isPending,
  };
}
