/** Runs `transfer`, and aborts its signal once `timeoutMs` pass with no `restartTimeout` call. */
export async function runWithInactivityTimeout<Result>(
  timeoutMs: number,
  transfer: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), timeoutMs);
  }

  restartTimeout();
  try {
    return await transfer(controller.signal, restartTimeout);
  } finally {
    clearTimeout(timer);
  }
}
