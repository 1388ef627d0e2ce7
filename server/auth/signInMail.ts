import { createTransport, type Transporter } from 'nodemailer';

import { MINUTE_MS } from '@core/units/time';
import { SIGN_IN_CODE_LIFETIME_MS } from '@core/wire/account';
import { RefusalError } from '@core/wire/refusal';

import type { ServerContext } from '../context';
import { describeError } from '../logging';

const SMTP_TIMEOUT_MS = 10_000;

export function createMailer(smtpUrl: string): Transporter {
  // Nodemailer reads its options from the URL's query. Its default timeouts are minutes long.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  return createTransport(url.href);
}

export async function sendSignInMail(context: ServerContext, email: string, code: string) {
  try {
    await context.mailer.sendMail({
      from: context.config.mailFrom,
      to: email,
      subject: 'Your Riding Light sign-in code',
      text: [
        `Your sign-in code is ${code}`,
        '',
        `It works once, within ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
        'If you did not ask for it, you can ignore this e-mail.',
      ].join('\n'),
    });
  } catch (error) {
    context.logger.error(describeError(error), 'SMTP delivery failed');
    throw new RefusalError('unavailable', 'The e-mail could not be sent. Try again in a moment.');
  }
}
