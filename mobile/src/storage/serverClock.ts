import type { Clock } from '../adapters/types';

/** A longer round trip says too little about when the server read its clock. */
const MAX_ROUND_TRIP_MS = 10_000;

/** The device's time, corrected by the last measured offset to the server's. */
export class ServerClock implements Clock {
  constructor(
    private readonly deviceClock: Clock,
    public offsetMs: number,
  ) {}

  now(): number {
    return this.deviceClock.now() + this.offsetMs;
  }

  /** Sends `request` and measures the offset from its response. */
  async measureOffset<Response extends { serverTime: string }>(
    request: () => Promise<Response>,
  ): Promise<Response> {
    const sentAt = this.deviceClock.now();
    const response = await request();
    const roundTripMs = this.deviceClock.now() - sentAt;
    if (roundTripMs >= 0 && roundTripMs <= MAX_ROUND_TRIP_MS) {
      this.offsetMs = Math.round(Date.parse(response.serverTime) - sentAt - roundTripMs / 2);
    }
    return response;
  }
}
