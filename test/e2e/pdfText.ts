import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PYTHON = path.resolve(__dirname, '../../server/.venv/bin/python');
const PRINT_FIRST_PAGE = `import io, sys, pypdf
print(pypdf.PdfReader(io.BytesIO(sys.stdin.buffer.read())).pages[0].extract_text())`;

/** Returns the text of page 1, extracted by the server's pypdf. */
export function readFirstPage(pdf: Buffer): string {
  return execFileSync(PYTHON, ['-X', 'utf8', '-c', PRINT_FIRST_PAGE], { input: pdf }).toString();
}
