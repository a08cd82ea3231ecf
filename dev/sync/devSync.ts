import { syncServerAt } from '@/root/syncServerAt';
import { lazySyncService } from '@/shared/lib/sync/lazySyncService';
import type { SyncService } from '@/shared/lib/sync/syncService';

import { showCode } from './CodeStrip';

/** Only the dev server tells. Any other mails its codes. */
async function showLatestCode(url: string) {
  const reply = await fetch(`${url}/dev/latest-code`);
  if (reply.ok) showCode((await reply.json()).code);
}

/** The server at `url`, or else the stand-in. Either way the sign-in code shows on screen. */
export function createDevSync(url: string | undefined): SyncService {
  const service = url
    ? syncServerAt(url)
    : lazySyncService(async () => (await import('./localSync')).loadLocalSync());

  return {
    ...service,

    async requestCode(email) {
      await service.requestCode(email);
      if (url) showLatestCode(url).catch(() => undefined);
    },

    async redeemCode(email, code) {
      const session = await service.redeemCode(email, code);
      showCode(undefined);
      return session;
    },
  };
}
