import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { StoredPhotoDraft } from '../../hooks/photos/usePhotoDraft';
import { useInterruptedDraft } from '../../hooks/useInterruptedDraft';

/** Reopens the draft whose camera was open when Android ended the app. */
export function PendingPhotoRecovery(): null {
  const navigation = useNavigation();
  const returnTo = useInterruptedDraft<StoredPhotoDraft>()?.value.returnTo;
  useEffect(() => {
    if (returnTo) navigation.dispatch(CommonActions.navigate(returnTo.name, returnTo.params));
  }, [navigation, returnTo]);
  return null;
}
