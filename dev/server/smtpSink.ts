import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

async function parseMail(stream: NodeJS.ReadableStream): Promise<ReceivedMail> {
  const { to, subject = '', text = '' } = await PostalMime.parse(await readText(stream));
  return { to: to?.[0]?.address ?? '', subject, text };
}

/** The code in the newest of the `mails` to `email`. */
export function findSignInCode(mails: readonly ReceivedMail[], email: string): string | null {
  return mails.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0] ?? null;
}

/** An SMTP server on a free loopback port. It calls `onMail` before it accepts each message. */
export async function startSmtpSink(onMail: (mail: ReceivedMail) => void) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, finish) {
      parseMail(stream)
        .then(onMail)
        .then(() => finish(), finish);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP sink: ${error.message}`));
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
