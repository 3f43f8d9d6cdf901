export const MAX_FILE_MEGABYTES = 5;
export const MAX_ROW_COUNT = 500;

const MESSAGES = {
  fileTooLarge: `The file is larger than ${MAX_FILE_MEGABYTES} MB.`,
  workbookTooLarge: `The workbook has too many sheets or cells. At most ${MAX_ROW_COUNT} rows can be imported.`,
  tooManyRows: `The checklist has more than ${MAX_ROW_COUNT} rows.`,
  emptyFile: 'The file is empty.',
  legacyFormat: 'The file is in the legacy .xls format, not .xlsx.',
  textFormat: 'The file is CSV or other plain text, not .xlsx.',
  unknownFormat: 'The file is not an .xlsx workbook.',
  encrypted: 'The .xlsx file is password-protected.',
  damaged: 'The .xlsx file is damaged.',
  missingAreaColumn: 'The column "Area" ("Bereich") is missing.',
  missingPointColumn: 'The column "Point" ("Prüfpunkt") is missing.',
  missingColumns: 'The columns "Area" ("Bereich") and "Point" ("Prüfpunkt") are missing.',
  noRows: 'The checklist has no rows below its header.',
};

export type RefusalReason = keyof typeof MESSAGES;

/** The whole file is refused. The app translates `reason`. */
export class ImportRefusedError extends Error {
  constructor(
    readonly reason: RefusalReason,
    options?: ErrorOptions,
  ) {
    super(MESSAGES[reason], options);
  }
}
