import { createApp } from './app';
import { createSmtpMailer } from './mail/smtpMailer';
import { refuseToStart, serve } from './serve';
import { productionSettings, readSettings } from './settings';

async function main() {
  const settings = readSettings(productionSettings, process.env);
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  await serve(await createApp({ settings, mailer }), settings);
}

main().catch(refuseToStart);
