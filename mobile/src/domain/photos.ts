import type { Mark, PhotoMarks } from '../api/types';

export interface Photo {
  key: string;
  marks: Mark[];
}

/** The note and photos of a defect or of a rework report, while they are being entered. */
export interface PhotoDraft {
  note: string;
  photoKeys: string[];
  photoMarks: PhotoMarks;
}

export const EMPTY_PHOTO_DRAFT: PhotoDraft = { note: '', photoKeys: [], photoMarks: {} };

export function toPhotos(photoKeys: string[], photoMarks: PhotoMarks = {}): Photo[] {
  return photoKeys.map((key) => ({ key, marks: photoMarks[key] ?? [] }));
}

export function hasEvidence(draft: PhotoDraft): boolean {
  return draft.photoKeys.length > 0 || draft.note.trim() !== '';
}

export function addPhoto(draft: PhotoDraft, key: string): PhotoDraft {
  return { ...draft, photoKeys: [...draft.photoKeys, key] };
}

export function setPhotoMarks(draft: PhotoDraft, key: string, marks: Mark[]): PhotoDraft {
  const photoMarks = { ...draft.photoMarks, [key]: marks };
  if (marks.length === 0) delete photoMarks[key];
  return { ...draft, photoMarks };
}

export function removePhoto(draft: PhotoDraft, key: string): PhotoDraft {
  const photoKeys = draft.photoKeys.filter((other) => other !== key);
  return { ...setPhotoMarks(draft, key, []), photoKeys };
}

export function isSameDraft(first: PhotoDraft, second: PhotoDraft): boolean {
  const serialize = ({ note, photoKeys, photoMarks }: PhotoDraft): string =>
    JSON.stringify([note, toPhotos(photoKeys, photoMarks)]);
  return serialize(first) === serialize(second);
}
