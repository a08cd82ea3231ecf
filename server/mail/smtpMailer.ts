import { createTransport } from 'nodemailer';

import { SIGN_IN_LIMITS } from '@/shared/domain/sync/limits';
import { Refusal } from '@/shared/domain/sync/refusal';

import type { Mailer } from './mailer';

const STEP_LIMIT_MS = 8000;

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** Keeps none of the mail server's words: they may quote the message, and so the code. */
function refusalFor({ code, command, responseCode }: SmtpFailure): Refusal {
  const cause = new Error(['SMTP', code, command, responseCode].filter(Boolean).join(' '));
  const isBadAddress = command === 'RCPT TO' && (responseCode ?? 0) >= 500;
  return new Refusal(isBadAddress ? 'address_refused' : 'mail_unavailable', { cause });
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: STEP_LIMIT_MS,
    greetingTimeout: STEP_LIMIT_MS,
    socketTimeout: STEP_LIMIT_MS,
  });

  return {
    async sendSignInCode(email, code) {
      const text = [
        `Your Tallylane sign-in code is ${code}`,
        `It works once, for ${SIGN_IN_LIMITS.codeLifeMs / 60_000} minutes.`,
        "If you didn't ask for it, you can ignore this message.",
      ].join('\n\n');
      try {
        await transport.sendMail({ from, to: email, subject: 'Your Tallylane sign-in code', text });
      } catch (error) {
        throw refusalFor(error as SmtpFailure);
      }
    },
  };
}
