import { ApiError } from '../api/errors';
import type { Change } from '../api/types';
import type { MediaRecord } from '../storage/media';
import { splitIntoBatches } from './batches';
import { listUploads, type SubjectQueue } from './queues';

interface SyncSteps {
  listQueues(): Promise<SubjectQueue[]>;
  upload(subjectId: string, uploads: MediaRecord[]): Promise<void>;
  push(changes: Change[]): Promise<void>;
  pull(): Promise<void>;
}

/**
 * One attempt to empty the outbox and catch up with the server.
 *
 * Areas and tasks without uploads go first. The others follow one by one, each with all its images
 * and then one push, so a slow or failing upload delays only its own changes.
 */
export class SyncPass {
  private readonly uploadedSubjectIds = new Set<string>();
  private readonly pushedChangeIds = new Set<string>();
  private readonly errors: unknown[] = [];

  constructor(private readonly steps: SyncSteps) {}

  /** Does all that it can, then rejects with the first error that calls for another pass. */
  async run(): Promise<void> {
    for (;;) {
      const queues = await this.steps.listQueues();
      const nextUpload = queues.find((queue) => this.awaitsUpload(queue));
      await this.pushQueues(queues.filter((queue) => !this.awaitsUpload(queue)));
      if (!nextUpload) break;
      this.uploadedSubjectIds.add(nextUpload.subjectId);
      await this.tryStep(this.steps.upload(nextUpload.subjectId, listUploads(nextUpload)));
    }
    await this.steps.pull();
    if (this.errors.length > 0) throw this.errors[0];
  }

  private awaitsUpload(queue: SubjectQueue): boolean {
    return !this.uploadedSubjectIds.has(queue.subjectId) && listUploads(queue).length > 0;
  }

  private async pushQueues(queues: SubjectQueue[]): Promise<void> {
    // A queue that still starts with a pushed change was deferred or failed, and waits.
    const groups = queues
      .map((queue) => queue.readyEntries.map((entry) => entry.change))
      .filter(([first]) => first && !this.pushedChangeIds.has(first.id));
    groups.flat().forEach((change) => this.pushedChangeIds.add(change.id));
    try {
      await this.pushInOrder(groups.flat());
    } catch (error) {
      if (!(error instanceof ApiError) || error.code === 'rate_limited') throw error;
      this.errors.push(error);
      // One change that the server fails on must not keep the others from being stored.
      if (error.status !== 500 || groups.length === 1) return;
      for (const changes of groups) await this.tryStep(this.pushInOrder(changes));
    }
  }

  private async pushInOrder(changes: Change[]): Promise<void> {
    for (const batch of splitIntoBatches(changes)) await this.steps.push(batch);
  }

  private async tryStep(step: Promise<void>): Promise<void> {
    await step.catch((error: unknown) => this.errors.push(error));
  }
}
