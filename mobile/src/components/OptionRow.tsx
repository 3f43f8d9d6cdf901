import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionRowProps extends ListRowProps {
  selected: boolean;
  /** Shows a checkbox in place of a radio button. */
  multiple?: boolean;
}

function getIndicator(selected: boolean, multiple: boolean): IconName {
  if (multiple) return selected ? 'checkbox-marked' : 'checkbox-blank-outline';
  return selected ? 'radiobox-marked' : 'radiobox-blank';
}

export function OptionRow({ selected, multiple = false, ...props }: OptionRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      trailing={
        <Icon
          name={getIndicator(selected, multiple)}
          color={selected ? 'primary' : 'textSecondary'}
        />
      }
    />
  );
}
