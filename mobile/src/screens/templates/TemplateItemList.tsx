import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, SectionHeader, type MenuItem } from '../../components';
import { PointSheet } from '../properties/shared/PointSheet';
import { SortableList } from '../properties/shared/SortableList';

interface TemplateItemListProps {
  labels: string[];
  error?: string;
  onChange: (labels: string[]) => void;
  /** Scrolls with the rows, above them. */
  children: ReactNode;
}

export function TemplateItemList({
  labels,
  error,
  onChange,
  children,
}: TemplateItemListProps): ReactElement {
  const { t } = useTranslation(['templates', 'properties', 'common']);
  const [editedLabel, setEditedLabel] = useState<string | null>(null);
  // A label serves as its row's id.
  const items = [...new Set(labels)].map((id) => ({ id }));
  const omitLabel = (label: string) => labels.filter((other) => other !== label);

  function getActions({ id: label }: { id: string }): MenuItem[] {
    return [
      { label: t('common:edit'), icon: 'pencil-outline', onPress: () => setEditedLabel(label) },
      {
        label: t('common:remove'),
        icon: 'trash-can-outline',
        destructive: true,
        onPress: () => onChange(omitLabel(label)),
      },
    ];
  }

  function replaceEditedLabel(newLabel: string): boolean {
    onChange(labels.map((label) => (label === editedLabel ? newLabel : label)));
    return true;
  }

  const header = (
    <>
      {children}
      <SectionHeader
        title={t('properties:area.checklist')}
        trailing={t('properties:pointCount', { count: items.length })}
      />
      {items.length === 0 && (
        <Banner tone={error ? 'error' : 'primary'} message={error ?? t('itemsHint')} />
      )}
    </>
  );
  return (
    <>
      <SortableList
        items={items}
        header={header}
        getLabel={({ id }) => id}
        getActions={getActions}
        onReorder={(reorderedItems) => onChange(reorderedItems.map(({ id }) => id))}
      />
      {editedLabel !== null && (
        <PointSheet
          label={editedLabel}
          otherLabels={omitLabel(editedLabel)}
          onSave={replaceEditedLabel}
          onClose={() => setEditedLabel(null)}
        />
      )}
    </>
  );
}
