import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRecoveredCapture } from '../../hooks/photos/useRecoveredCapture';

/** Reopens the draft whose camera was open when Android ended the app. */
export function PendingPhotoRecovery(): null {
  const navigation = useNavigation();
  const route = useRecoveredCapture();
  useEffect(() => {
    if (route) navigation.dispatch(CommonActions.navigate(route.name, route.params));
  }, [navigation, route]);
  return null;
}
