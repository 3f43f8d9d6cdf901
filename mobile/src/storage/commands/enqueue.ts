import type { Transaction } from '../database';
import type { LocalStore } from '../localStore';
import { insertEntry, type NewOutboxEntry } from '../outbox';
import { overlayChange } from '../overlay/rebase';

/** A command runs inside one transaction, so an edit and its change commit together. */
export interface CommandContext extends Pick<LocalStore, 'member' | 'clock' | 'generateId'> {
  transaction: Transaction;
}

export function createChangeHeader(context: CommandContext): { id: string; updatedAt: string } {
  return { id: context.generateId(), updatedAt: new Date(context.clock.now()).toISOString() };
}

/** The server refuses blank text, and takes null instead. */
export function trimToNull(text: string | null | undefined): string | null {
  return text?.trim() || null;
}

export async function enqueueChange(context: CommandContext, entry: NewOutboxEntry): Promise<void> {
  await insertEntry(context.transaction, entry);
  await overlayChange(context.transaction, { ...entry, outcome: null }, context.member);
}
