import { useState } from 'react';

import type { PickedDocument } from '../../adapters/types';
import { ImportRefusedError, type RefusalReason } from '../../domain/checklistImport/errors';
import { assertFileSize, XLSX_MIME_TYPE } from '../../domain/checklistImport/fileFormat';
import { parseChecklist, type ParsedChecklist } from '../../domain/checklistImport/parseChecklist';
import { useAdapters } from '../../providers/AdaptersProvider';

/** Other spreadsheet files stay selectable, so that the user learns how to convert them. */
const SELECTABLE_MIME_TYPES = [
  XLSX_MIME_TYPE,
  'application/vnd.ms-excel',
  'text/csv',
  'text/comma-separated-values',
  // Some Android file providers report no specific type.
  'application/octet-stream',
];

export type FileProblem = RefusalReason | 'unreadable';

interface ChecklistFile {
  name?: string;
  checklist?: ParsedChecklist;
  problem?: FileProblem;
}

async function readChecklist(document: PickedDocument): Promise<ParsedChecklist> {
  assertFileSize(document.size);
  return parseChecklist(await document.readBytes());
}

/** Cancelling the picker keeps the current file. */
export function useChecklistFile(): { file: ChecklistFile; pickFile: () => Promise<void> } {
  const { documentPicker } = useAdapters();
  const [file, setFile] = useState<ChecklistFile>({});

  async function pickFile(): Promise<void> {
    let document: PickedDocument | null = null;
    try {
      document = await documentPicker.pickDocument(SELECTABLE_MIME_TYPES);
      if (document) setFile({ name: document.name, checklist: await readChecklist(document) });
    } catch (error) {
      const problem = error instanceof ImportRefusedError ? error.reason : 'unreadable';
      setFile({ name: document?.name, problem });
    }
  }

  return { file, pickFile };
}
