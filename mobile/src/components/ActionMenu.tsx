import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from './Button';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet, SheetRows } from './Sheet';

export interface MenuItem extends Action {
  description?: string;
  destructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  items: MenuItem[];
  /** Also called when an item is chosen, before its `onPress`. */
  onClose: () => void;
}

export function ActionSheet({ title, items, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetRows>
        {items.map(({ label, description, icon, destructive, disabled, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            tone={destructive ? 'error' : undefined}
            leading={icon && <IconTile icon={icon} tone={destructive ? 'error' : 'primary'} />}
            chevron={false}
            disabled={disabled}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}

interface ActionMenuProps {
  /** The accessible name of the button. */
  label?: string;
  /** The sheet's heading. Defaults to `label`. */
  title?: string;
  items: MenuItem[];
}

/** An overflow button that opens its items in a sheet, within reach of the thumb. */
export function ActionMenu({ label, title, items }: ActionMenuProps): ReactElement {
  const { t } = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);
  const buttonLabel = label ?? t('moreActions');
  return (
    <>
      <IconButton icon="dots-vertical" label={buttonLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet title={title ?? buttonLabel} items={items} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
