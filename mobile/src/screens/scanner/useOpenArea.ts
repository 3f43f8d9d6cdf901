import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useMember } from '../../hooks/useMember';

/** Returns a function that replaces the screen with an area's inspection, or a foreman's tasks. */
export function useOpenArea(): (areaId: string) => void {
  const navigation = useNavigation();
  const { role } = useMember();
  return useCallback(
    (areaId) => {
      if (role === 'foreman') {
        navigation.navigate('Tabs', { screen: 'Tasks', params: { areaId } }, { pop: true });
      } else {
        navigation.dispatch(StackActions.replace('Inspection', { areaId }));
      }
    },
    [navigation, role],
  );
}
