/** What the phones showed their users as saved. The invariants hold the server against it. */
import type { Rating } from '../../mobile/src/api/types';
import type { Phone } from './phone';

export interface Edit {
  phone: Phone;
  /** The true time. */
  savedAt: number;
  /** The time by the phone's corrected clock. */
  stampedAt: number;
}

export interface SavedRating extends Edit {
  rating: Rating;
}

interface SavedCompletion extends Edit {
  inspectionId: string;
  ratings: Rating[];
  signatureKey: string;
}

interface SavedDiscard extends Edit {
  inspectionId: string;
  areaId: string;
}

interface SavedTaskEvent extends Edit {
  taskId: string;
  kind: 'reported' | 'returned' | 'approved';
  /** Unique within the run, except for the null of an approval. */
  note: string | null;
  photoKeys: string[];
}

type RatingStamp = Pick<Rating, 'pointId' | 'ratedAt'>;

export function isSameEdit(first: RatingStamp, second: RatingStamp): boolean {
  return first.pointId === second.pointId && first.ratedAt === second.ratedAt;
}

export class Ledger {
  ratings: SavedRating[] = [];
  taskEvents: SavedTaskEvent[] = [];
  readonly completions: SavedCompletion[] = [];
  readonly discards: SavedDiscard[] = [];
  /** The images that users have retaken, by the key of the broken one. */
  readonly replacedKeys = new Map<string, string>();

  resolveKey(key: string): string {
    const replacement = this.replacedKeys.get(key);
    return replacement ? this.resolveKey(replacement) : key;
  }
}
