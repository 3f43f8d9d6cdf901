import { expect } from '@playwright/test';

import { createApiClient } from './apiClient';

export interface MailMessage {
  to: string[];
  subject: string;
  text: string;
  html: string;
  attachments: { fileName: string; base64: string }[];
}

/** The control routes of one worker's server. */
export function connectToTestServer(url: string) {
  const control = createApiClient(`${url}/dev/control`);

  async function listMessages(recipient: string): Promise<MailMessage[]> {
    const messages: MailMessage[] = await control.get('/messages');
    return messages.filter((message) => message.to.includes(recipient));
  }

  return {
    url,
    /** Requests without a session token. */
    api: createApiClient(url),
    listMessages,
    /** Erases all rows and messages, and returns the clock to the system time. */
    reset: () => control.post('/reset'),
    getTime: async () => new Date(await control.get('/clock')),
    /** Sets the server's clock only. The `clock` fixture sets the phones too. */
    setTime: (now: Date) => control.put('/clock', { now }),
    runDueJobs: () => control.post('/jobs'),
    /** What the operator's `reinblick activate` does. */
    activateCompany: (companyId: string) => control.post('/activation', { companyId }),
    seedDemoCompany: () => control.post('/demo'),

    /** Runs `requestCode` and returns the sign-in code that it causes to be sent to `email`. */
    async receiveCode(email: string, requestCode: () => Promise<unknown>): Promise<string> {
      const previousCount = (await listMessages(email)).length;
      await requestCode();
      let code: string | undefined;
      await expect(async () => {
        const newMessages = (await listMessages(email)).slice(previousCount);
        code = newMessages.map(({ text }) => /\b\d{6}\b/.exec(text)?.[0]).findLast(Boolean);
        expect(code).toBeDefined();
      }).toPass({ timeout: 15_000 });
      return code!;
    },
  };
}

export type TestServer = ReturnType<typeof connectToTestServer>;
