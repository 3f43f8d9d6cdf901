import { ApiError, NetworkError } from '../api/errors';
import { getBackoffDelayMs } from './backoff';
import type { Synchronizer } from './synchronizer';

/** Edits within this interval share one push. */
export const PUSH_DELAY_MS = 300;
/** Covers a WebSocket that is dead without having closed. */
const IDLE_INTERVAL_MS = 5 * 60_000;

/** Runs sync passes after edits, after failures and on request. Its methods never reject. */
export class SyncScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private runningPass: Promise<void> | null = null;
  private nextPass: Promise<void> | null = null;
  private failureCount = 0;
  private isEditWaiting = false;
  private isConnected = true;
  private isStopped = false;

  /** `onPulled` runs after each pass or pull that reached the server. */
  constructor(
    private readonly synchronizer: Pick<Synchronizer, 'state' | 'runPass' | 'pull'>,
    private readonly onPulled: () => void,
  ) {}

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  notifyEdit(): void {
    if (this.isEditWaiting) return;
    this.schedulePass(PUSH_DELAY_MS);
    this.isEditWaiting = true;
  }

  setConnected(isConnected: boolean): void {
    const hasReconnected = isConnected && !this.isConnected;
    this.isConnected = isConnected;
    if (!isConnected) this.synchronizer.state.setState({ isOnline: false });
    if (hasReconnected) void this.syncNow();
  }

  /** Resolves after a pass that began after this call. Concurrent calls share that pass. */
  syncNow(): Promise<void> {
    if (!this.runningPass) {
      this.runningPass = this.runPass().finally(() => (this.runningPass = null));
      return this.runningPass;
    }
    this.nextPass ??= this.runningPass.then(() => {
      this.nextPass = null;
      return this.syncNow();
    });
    return this.nextPass;
  }

  /** Resolves after the running pass, or after a new one if none is running. */
  joinPass(): Promise<void> {
    return this.runningPass ?? this.syncNow();
  }

  /** Does not wait for uploads. With `revision`, pulls only if the phone has not reached it. */
  async pullNow(revision?: number): Promise<void> {
    if (this.isStopped) return;
    try {
      await this.synchronizer.pull(revision);
      this.onPulled();
      // The server answers again, so the backoff need not run out.
      if (this.failureCount > 0 && !this.runningPass && !this.isOnline()) void this.syncNow();
    } catch (error) {
      this.recordFailure(error);
    }
  }

  private isOnline(): boolean {
    return this.synchronizer.state.getState().isOnline;
  }

  private async runPass(): Promise<void> {
    if (this.isStopped) return;
    const { state } = this.synchronizer;
    clearTimeout(this.timer);
    this.isEditWaiting = false;
    state.setState({ isSyncing: true });
    try {
      await this.synchronizer.runPass();
      this.failureCount = 0;
      state.setState({ isOnline: true, error: null });
      this.schedulePass(IDLE_INTERVAL_MS);
      this.onPulled();
    } catch (error) {
      this.recordFailure(error);
    } finally {
      state.setState({ isSyncing: false });
    }
  }

  private recordFailure(error: unknown): void {
    this.failureCount += 1;
    const isOnline = this.isConnected && !(error instanceof NetworkError);
    this.synchronizer.state.setState({ isOnline, error });
    const retryAfterSeconds = (error instanceof ApiError && error.body.retryAfterSeconds) || 0;
    this.schedulePass(Math.max(getBackoffDelayMs(this.failureCount), retryAfterSeconds * 1000));
  }

  /** An edit's timer fires sooner than any other, and stays. */
  private schedulePass(delayMs: number): void {
    if (this.isStopped || this.isEditWaiting) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.syncNow(), delayMs);
  }
}
