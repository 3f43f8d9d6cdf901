import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { matchesSearch } from './matchesSearch';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet, SheetRows } from './Sheet';
import { Text } from './Text';

const SEARCH_THRESHOLD = 10;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => unknown;
  /** Also called after a selection, before `onSelect`. */
  onClose: () => void;
}

export function OptionSheet<Value>(props: OptionSheetProps<Value>): ReactElement {
  const { title, options, value, onSelect, onClose } = props;
  const { t } = useTranslation('common');
  const [search, setSearch] = useState('');
  const matches = options.filter((option) =>
    matchesSearch(search, option.label, option.description),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > SEARCH_THRESHOLD && <SearchField value={search} onChangeText={setSearch} />}
      {matches.length === 0 && <Text color="textSecondary">{t('noResults')}</Text>}
      <SheetRows>
        {matches.map((option) => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            leading={option.icon && <IconTile icon={option.icon} />}
            selected={option.value === value}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
