import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';

/** A list row that leads with an icon tile in the row's tone. */
export function IconRow({ icon, ...props }: ListRowProps & { icon: IconName }): ReactElement {
  return <ListRow leading={<IconTile icon={icon} tone={props.tone} />} {...props} />;
}
