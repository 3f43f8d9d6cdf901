import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionStatus } from '../../adapters/types';
import { useAdapters } from '../../providers/AdaptersProvider';

interface CameraPermission {
  /** Undefined until the user has answered the system prompt. */
  status: PermissionStatus | undefined;
  request: () => Promise<void>;
}

/** Asks for the camera on mount, and notices a grant that was made in the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useAdapters();
  const [status, setStatus] = useState<PermissionStatus>();
  const request = useCallback(
    () => camera.requestPermission().then(setStatus, () => setStatus('denied')),
    [camera],
  );

  useEffect(() => void request(), [request]);

  useEffect(() => {
    // On Android every request changes the app state itself, so requesting here would loop.
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await camera.hasPermission())) setStatus('granted');
    });
    return () => subscription.remove();
  }, [camera]);

  return { status, request };
}
