import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { Portal } from 'react-native-paper';

import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { Toast, type ToastOptions } from './Toast';

const DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<Dispatch<SetStateAction<ToastOptions | null>> | null>(null);
const FooterOffsetContext = createContext<((offset: number) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [footerOffset, setFooterOffset] = useState(0);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action || toast.tone === 'error' ? LONG_DURATION_MS : DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <FooterOffsetContext value={setFooterOffset}>{children}</FooterOffsetContext>
      {toast && (
        <Portal>
          <Toast {...toast} footerOffset={footerOffset} onClose={() => setToast(null)} />
        </Portal>
      )}
    </ToastContext>
  );
}

/**
 * Returns a function that shows a short notice, replacing the previous one. A notice with an
 * action is hidden when the screen loses focus, since the action belongs to that screen.
 */
export function useToast(): ShowToast {
  const setToast = useRequiredContext(ToastContext, 'ToastProvider');
  const navigation = useContext(NavigationContext);
  useEffect(
    () =>
      navigation?.addListener('blur', () => setToast((toast) => (toast?.action ? null : toast))),
    [navigation, setToast],
  );
  return setToast;
}

/** Hides the current notice when the calling component mounts, since it could cover that. */
export function useToastDismissal(): void {
  const setToast = useRequiredContext(ToastContext, 'ToastProvider');
  useEffect(() => setToast(null), [setToast]);
}

/** Keeps notices above `footerOffset`, measured from the window's bottom, while focused. */
export function useToastClearance(footerOffset: number): void {
  const setFooterOffset = useContext(FooterOffsetContext);
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (isFocused) setFooterOffset?.(footerOffset);
  }, [footerOffset, isFocused, setFooterOffset]);
}
