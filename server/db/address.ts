import { userInfo } from 'node:os';

import { Client } from 'pg';

/** Like psql, defaults to the system's user. pg reads only USER, which containers often lack. */
export function withDefaultUser(url: string): string {
  if (new Client(url).user) return url;
  const address = new URL(url);
  address.searchParams.set('user', userInfo().username);
  return address.href;
}
