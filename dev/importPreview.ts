/** Prints what the app's Excel import reads from a file: `npm run -s import:preview -- FILE`. */
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { assertFileSize } from '../mobile/src/domain/checklistImport/fileFormat';
import { getDistinctLabels } from '../mobile/src/domain/checklistImport/importPlan';
import { parseChecklist } from '../mobile/src/domain/checklistImport/parseChecklist';

function printPreview(fileArgument: string | undefined): void {
  if (fileArgument === undefined) throw new Error('Usage: npm run -s import:preview -- FILE');
  // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', fileArgument);
  assertFileSize(statSync(path).size);
  const { areas, rowErrors } = parseChecklist(readFileSync(path));
  const preview = {
    areas: areas.map(({ name, kind, points }) => ({
      name,
      kind,
      points: getDistinctLabels(points),
    })),
    errorRows: rowErrors.map((error) => error.rowNumber),
  };
  console.log(JSON.stringify(preview, null, 2));
}

try {
  printPreview(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
