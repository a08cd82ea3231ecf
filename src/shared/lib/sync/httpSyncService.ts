import type { z } from 'zod/v3';

import { SYNC_LIMITS } from '@/shared/domain/sync/limits';
import { isJpeg } from '@/shared/domain/sync/photoRules';
import {
  errorReplySchema,
  sessionSchema,
  syncReplySchema,
  uploadReplySchema,
} from '@/shared/domain/sync/protocol';
import { tooLarge } from '@/shared/domain/sync/refusal';

import { SyncError, type SyncService } from './syncService';

const TIME_LIMITS = { callMs: 30_000, photoMs: 120_000 };

interface Call {
  method: 'GET' | 'POST' | 'DELETE';
  token?: string;
  content?: { type: string; body: BodyInit };
  limitMs?: number;
}

const json = (value: unknown) => ({ type: 'application/json', body: JSON.stringify(value) });

function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

function readReply<T>(schema: z.ZodType<T, z.ZodTypeDef, unknown>, bytes: Uint8Array): T {
  const parsed = schema.safeParse(decodeJson(bytes));
  if (!parsed.success) throw new SyncError('server', "The server's reply could not be read.");
  return parsed.data;
}

function readRefusal(status: number, bytes: Uint8Array): SyncError {
  const { data } = errorReplySchema.safeParse(decodeJson(bytes));
  const message = data?.message ?? `The server answered with status ${status}.`;
  return SyncError.fromRefusal({ status, message, code: data?.error });
}

/** The timer itself rejects, so the limit holds even where aborting leaves a body read pending. */
function fetchWithin(limitMs: number, url: string, init: RequestInit) {
  return new Promise<{ response: Response; bytes: Uint8Array }>((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new SyncError('timeout', 'The server took too long to answer.'));
      controller.abort();
    }, limitMs);

    fetch(url, { ...init, signal: controller.signal })
      .then(async (response) => ({ response, bytes: new Uint8Array(await response.arrayBuffer()) }))
      .then(resolve, () => reject(new SyncError('unreachable', 'The server could not be reached.')))
      .finally(() => clearTimeout(timer));
  });
}

export function createHttpSyncService(
  baseUrl: string,
  { callMs, photoMs } = TIME_LIMITS,
): SyncService {
  const root = baseUrl.replace(/\/+$/, '');

  async function call(path: string, { method, token, content, limitMs = callMs }: Call) {
    const { response, bytes } = await fetchWithin(limitMs, root + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(content && { 'Content-Type': content.type }),
      },
      body: content?.body,
      credentials: 'omit',
    });
    if (!response.ok) throw readRefusal(response.status, bytes);
    return bytes;
  }

  return {
    async requestCode(email) {
      await call('/auth/code', { method: 'POST', content: json({ email }) });
    },

    async redeemCode(email, code) {
      const reply = await call('/auth/token', { method: 'POST', content: json({ email, code }) });
      return readReply(sessionSchema, reply);
    },

    async signOut(token) {
      await call('/auth/token', { method: 'DELETE', token });
    },

    async deleteAccount(token) {
      await call('/account', { method: 'DELETE', token });
    },

    async sync(token, request) {
      const reply = await call('/sync', { method: 'POST', token, content: json(request) });
      return readReply(syncReplySchema, reply);
    },

    async uploadPhoto(token, { id, scenarioId }, jpeg) {
      // Spares the user megabytes of mobile data that would only be refused.
      if (jpeg.length > SYNC_LIMITS.photoBytes) {
        throw SyncError.fromRefusal(tooLarge(SYNC_LIMITS.photoBytes));
      }
      const reply = await call(`/photos?${new URLSearchParams({ id, scenarioId })}`, {
        method: 'POST',
        token,
        content: { type: 'image/jpeg', body: jpeg as Uint8Array<ArrayBuffer> },
        limitMs: photoMs,
      });
      return readReply(uploadReplySchema, reply).remoteId;
    },

    async downloadPhoto(token, remoteId) {
      const path = `/photos/${encodeURIComponent(remoteId)}`;
      const bytes = await call(path, { method: 'GET', token, limitMs: photoMs }).catch((error) => {
        if (error instanceof SyncError && error.code === 'not_found') return null;
        throw error;
      });
      // A Wi-Fi login page also answers 200, and must not be kept as the photo.
      if (bytes && !isJpeg(bytes)) throw new SyncError('server', 'The reply is not a photo.');
      return bytes;
    },
  };
}
