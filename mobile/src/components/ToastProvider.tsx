import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { Toast, type ToastOptions } from './Toast';

const DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action || toast.tone === 'error' ? LONG_DURATION_MS : DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Portal>
          <Toast {...toast} onClose={() => setToast(null)} />
        </Portal>
      )}
    </ToastContext>
  );
}

/** Returns a function that shows a short notice, replacing the previous one. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
