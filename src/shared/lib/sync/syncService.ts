import type { PhotoAddress, Session, SyncReply, SyncRequest } from '@/shared/domain/sync/protocol';

/** The sync server as the app sees it. Every call fails with a `SyncError`. */
export interface SyncService {
  requestCode(email: string): Promise<void>;
  /** A wrong, used or expired code fails as `unauthorized`. */
  redeemCode(email: string, code: string): Promise<Session>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  sync(token: string, request: SyncRequest): Promise<SyncReply>;
  /** Gives the photo's remote id. Safe to repeat. */
  uploadPhoto(token: string, photo: PhotoAddress, jpeg: Uint8Array): Promise<string>;
  /** Gives `null` when the server lacks it: the other device may not have uploaded it yet. */
  downloadPhoto(token: string, remoteId: string): Promise<Uint8Array | null>;
}

/** After `unreachable`, `timeout` or `server`, the call may still have taken effect. */
export type SyncErrorKind =
  'unreachable' | 'timeout' | 'unauthorized' | 'rateLimited' | 'tooLarge' | 'invalid' | 'server';

const KIND_BY_STATUS: Record<number, SyncErrorKind> = {
  400: 'invalid',
  401: 'unauthorized',
  408: 'timeout',
  413: 'tooLarge',
  415: 'invalid',
  429: 'rateLimited',
};

export class SyncError extends Error {
  readonly kind: SyncErrorKind;
  /** The server's own error code, such as `photo_storage_full`, when it gave one. */
  readonly code: string | undefined;

  constructor(kind: SyncErrorKind, message: string, code?: string) {
    super(message);
    this.name = 'SyncError';
    this.kind = kind;
    this.code = code;
  }

  static fromRefusal({
    status,
    message,
    code,
  }: {
    status: number;
    message: string;
    code?: string;
  }) {
    return new SyncError(KIND_BY_STATUS[status] ?? 'server', message, code);
  }
}
