import type { FileStore } from '../../adapters/types';
import { REQUEST_TIMEOUT_MS, type ApiClient } from '../../api/client';
import { NetworkError } from '../../api/errors';
import {
  createDoorLabels,
  createInspectionPdf,
  createReportPreview,
  fetchReportPdf,
  type PdfDownload,
} from '../../api/reports';
import { useAdapters } from '../../providers/AdaptersProvider';
import { useApiClient } from '../useApiClient';
import { useLocalStore } from '../useLocalStore';
import { useOnlineMutation } from '../useOnlineMutation';

/** Resolves to whether the PDF was handed over. A failure is shown as a toast. */
type PdfAction = (id: string) => Promise<boolean>;

interface PdfRequest {
  id: string;
  requestPdf: (client: ApiClient, id: string) => Promise<PdfDownload>;
  method: 'openFile' | 'shareFile';
}

interface PdfShare {
  openReport: PdfAction;
  openPreview: PdfAction;
  shareReport: PdfAction;
  shareInspection: PdfAction;
  shareDoorLabels: PdfAction;
  isPending: boolean;
}

/** The receiving app may read a file after the sheet has closed, so it stays until the next one. */
async function deleteDownloadedPdfs(files: FileStore): Promise<void> {
  for (const { name } of await files.listFiles()) {
    if (name.endsWith('.pdf')) await files.deleteFile(name);
  }
}

/** Downloads a PDF from the server, and opens it in a viewer or hands it to the share sheet. */
export function usePdfShare(): PdfShare {
  const client = useApiClient();
  const { files } = useLocalStore();
  const { sharing } = useAdapters();
  const { run, isPending } = useOnlineMutation(async ({ requestPdf, id, method }: PdfRequest) => {
    const { url, fileName } = await requestPdf(client, id);
    await deleteDownloadedPdfs(files);
    await files.download(fileName, { url, timeoutMs: REQUEST_TIMEOUT_MS }).catch((cause) => {
      throw new NetworkError(cause);
    });
    await sharing[method](files.getUri(fileName), 'application/pdf');
  });

  return {
    openReport: (id) => run({ id, requestPdf: fetchReportPdf, method: 'openFile' }),
    openPreview: (id) => run({ id, requestPdf: createReportPreview, method: 'openFile' }),
    shareReport: (id) => run({ id, requestPdf: fetchReportPdf, method: 'shareFile' }),
    shareInspection: (id) => run({ id, requestPdf: createInspectionPdf, method: 'shareFile' }),
    shareDoorLabels: (id) => run({ id, requestPdf: createDoorLabels, method: 'shareFile' }),
    isPending,
  };
}
