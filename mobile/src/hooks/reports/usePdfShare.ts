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

/** Resolves to whether the share sheet opened. A failure is shown as a toast. */
type SharePdf = (id: string) => Promise<boolean>;
type RequestPdf = (client: ApiClient, id: string) => Promise<PdfDownload>;

interface PdfShare {
  shareReport: SharePdf;
  sharePreview: SharePdf;
  shareInspection: SharePdf;
  shareDoorLabels: SharePdf;
  isPending: boolean;
}

/** The receiving app may read a file after the sheet has closed, so it stays until the next one. */
async function deleteDownloadedPdfs(files: FileStore): Promise<void> {
  for (const { name } of await files.listFiles()) {
    if (name.endsWith('.pdf')) await files.deleteFile(name);
  }
}

/** Downloads a PDF from the server and opens the system's sheet for viewing, printing or sending. */
export function usePdfShare(): PdfShare {
  const client = useApiClient();
  const { files } = useLocalStore();
  const { sharing } = useAdapters();
  const { run, isPending } = useOnlineMutation(async (request: () => Promise<PdfDownload>) => {
    const { url, fileName } = await request();
    await deleteDownloadedPdfs(files);
    await files.download(fileName, { url, timeoutMs: REQUEST_TIMEOUT_MS }).catch((cause) => {
      throw new NetworkError(cause);
    });
    await sharing.shareFile(files.getUri(fileName), 'application/pdf');
  });

  function createShare(requestPdf: RequestPdf): SharePdf {
    return (id) => run(() => requestPdf(client, id));
  }

  return {
    shareReport: createShare(fetchReportPdf),
    sharePreview: createShare(createReportPreview),
    shareInspection: createShare(createInspectionPdf),
    shareDoorLabels: createShare(createDoorLabels),
    isPending,
  };
}
