import { useEffect, type ReactElement } from 'react';

import { Screen } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useOpenArea } from './useOpenArea';

/** The target of a door label that was opened as a link. It only forwards. */
export function DoorLabelScreen({ route }: RootScreenProps<'DoorLabel'>): ReactElement {
  const { areaId } = route.params;
  const openArea = useOpenArea();
  useEffect(() => openArea(areaId), [areaId, openArea]);
  return <Screen />;
}
