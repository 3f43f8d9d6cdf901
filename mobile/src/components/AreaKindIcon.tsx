import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export const areaKindIcons = {
  office: 'desk-lamp',
  restroom: 'paper-roll-outline',
  stairwell: 'stairs',
  kitchen: 'coffee-outline',
  other: 'door',
} satisfies Record<string, IconName>;

export function AreaKindIcon({ kind }: { kind: keyof typeof areaKindIcons }): ReactElement {
  return <IconTile icon={areaKindIcons[kind]} />;
}
