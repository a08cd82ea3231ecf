import type { Mailer } from '../../server/mail/mailer';

/** Prints each code in place of mailing it, and remembers the last one. */
export function createPrintingMailer() {
  let latest: { email: string; code: string } | null = null;

  const mailer: Mailer = {
    async sendSignInCode(email, code) {
      latest = { email, code };
      console.log(`Sign-in code for ${email}: ${code}`);
    },
  };
  return { mailer, latestCode: () => latest };
}
