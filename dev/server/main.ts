import { createPrintingMailer } from './printingMailer';
import { createApp } from '../../server/app';
import { refuseToStart, serve } from '../../server/serve';
import { readSettings, serverSettings } from '../../server/settings';

const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

async function main() {
  const settings = readSettings(serverSettings, process.env);
  const { mailer, latestCode } = createPrintingMailer();
  const origins = [LOCAL_ORIGIN, ...settings.ALLOWED_ORIGINS];
  const app = await createApp({ settings, mailer, origins });
  app.get('/dev/latest-code', async () => latestCode());
  await serve(app, settings);
}

main().catch(refuseToStart);
