/** How often each action, fault and outcome occurred in all runs. */
export const eventCounts = new Map<string, number>();

export function countEvent(name: string, count = 1): void {
  eventCounts.set(name, (eventCounts.get(name) ?? 0) + count);
}
