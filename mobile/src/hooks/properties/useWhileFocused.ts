import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that runs `action` only if this screen is still on top. A slow request must
 * not navigate away from whatever the user has opened meanwhile.
 */
export function useWhileFocused(): (action: (() => void) | undefined) => void {
  const navigation = useNavigation();
  return (action) => {
    if (navigation.isFocused()) action?.();
  };
}
