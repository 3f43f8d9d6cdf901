import axios, { AxiosError, type AxiosAdapter } from 'axios';

import type { UploadResponse } from '../../mobile/src/adapters/types';
import type { FileTransport } from '../fakes/memoryFileStore';
import type { Random } from './random';
import { countEvent } from './statistics';

type Send = () => Promise<UploadResponse>;

const FAULT_WEIGHTS = {
  none: 26,
  droppedRequest: 2,
  lostResponse: 4,
  duplicate: 2,
  lateDelivery: 1,
  errorBeforeProcessing: 2,
  errorAfterProcessing: 2,
};

async function fetchText(url: string, init: RequestInit): Promise<UploadResponse> {
  const response = await fetch(url, init);
  return { status: response.status, body: await response.text() };
}

/** One phone's connection to the real server, which loses, repeats and delays requests. */
export class FaultyNetwork {
  hasFaults = false;
  /** Runs before each request, and throws when the app has been killed. */
  beforeRequest: () => void = () => {};
  /** Responses that show a fault in the server or in the phone's requests. */
  readonly unexpectedResponses: string[] = [];
  fullLoadCount = 0;
  private readonly lateRequests: Send[] = [];

  constructor(private readonly random: Random) {}

  readonly axiosAdapter: AxiosAdapter = async (config) => {
    const init = { method: config.method, headers: { ...config.headers }, body: config.data };
    const { status, body } = await this.transmit(() =>
      fetchText(axios.getUri(config), init as RequestInit),
    ).catch((error) => Promise.reject(AxiosError.from(error, AxiosError.ERR_NETWORK)));
    const response = { status, data: body, statusText: '', headers: {}, config };
    if (status < 400) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  readonly fileTransport: FileTransport = {
    upload: (bytes, { url, headers, fields, mimeType }) => {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.set(name, value));
      body.set('file', new Blob([Buffer.from(bytes)], { type: mimeType }), 'image');
      return this.transmit(() => fetchText(url, { method: 'POST', headers, body }));
    },
    download: () => Promise.reject(new Error('The simulation downloads no images')),
  };

  /** Delivers the requests that the phone has long since given up on. */
  async deliverLateRequests(): Promise<void> {
    for (const send of this.lateRequests.splice(0)) await send().catch(() => undefined);
  }

  private async transmit(sendUnchecked: Send): Promise<UploadResponse> {
    this.beforeRequest();
    const send = async () => {
      const response = await sendUnchecked();
      if (response.status !== 200 && !response.body.includes('media_invalid')) {
        this.unexpectedResponses.push(`${response.status} ${response.body}`);
      }
      if (response.body.includes('"reset":true')) this.fullLoadCount += 1;
      return response;
    };
    const fault = this.hasFaults ? this.random.pickWeighted(FAULT_WEIGHTS) : 'none';
    countEvent(fault === 'none' ? 'request without fault' : `fault: ${fault}`);
    if (fault === 'none') return send();
    if (fault === 'duplicate') return (await Promise.all([send(), send()]))[1];
    if (fault === 'lateDelivery') this.lateRequests.push(send);
    if (fault === 'lostResponse' || fault === 'errorAfterProcessing') await send();
    if (!fault.startsWith('error')) throw new Error(`Simulated fault: ${fault}`);
    return { status: this.random.pickItem([500, 502, 503])!, body: '{}' };
  }
}
