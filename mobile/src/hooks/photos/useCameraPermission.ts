import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionStatus } from '../../adapters/types';
import { useAdapters } from '../../providers/AdaptersProvider';

interface CameraPermission {
  /** Undefined until the user has answered the system prompt. */
  status: PermissionStatus | undefined;
  request: () => Promise<void>;
}

/** Asks for the camera on mount, and again when the user returns from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useAdapters();
  const [status, setStatus] = useState<PermissionStatus>();
  const request = useCallback(
    () => camera.requestPermission().then(setStatus, () => setStatus('denied')),
    [camera],
  );

  useEffect(() => void request(), [request]);

  useEffect(() => {
    // Android's prompt changes the app state itself, so a status that prompts would loop.
    if (status !== 'blocked') return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void request();
    });
    return () => subscription.remove();
  }, [request, status]);

  return { status, request };
}
