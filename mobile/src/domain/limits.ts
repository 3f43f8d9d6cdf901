// The input limits that the server enforces.
export const MAX_NAME_LENGTH = 120;
export const MAX_LABEL_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 5;
export const MAX_POINTS_PER_AREA = 500;
export const MAX_MARKS_PER_PHOTO = 30;
export const MAX_POINTS_PER_MARK = 200;
