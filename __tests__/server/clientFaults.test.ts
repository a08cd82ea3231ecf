import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpSyncService } from '@/shared/lib/sync/httpSyncService';

import { signIn } from './harness';
import { createMemorySyncService } from '../../dev/sync/memorySyncService';
import { scenario } from '../support/syncRecords';

describe('the HTTP client', () => {
  let server;
  afterEach(() => server.close().closeAllConnections());

  async function clientOf(answer, limits) {
    server = createServer((_request, response) => answer(response)).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return createHttpSyncService(`http://127.0.0.1:${server.address().port}/`, limits);
  }

  const hasty = { callMs: 50, photoMs: 50 };

  it.each([
    ['silence', 'timeout', () => {}, hasty],
    ['a reply that stalls', 'timeout', (response) => response.write('{'), hasty],
    ['a cut connection', 'unreachable', (response) => response.destroy(), undefined],
    ['a Wi-Fi login page', 'server', (response) => response.end('<html>'), undefined],
    ['a reply of another shape', 'server', (response) => response.end('{"records":1}'), undefined],
    ["a proxy's 404", 'server', (response) => response.writeHead(404).end(), undefined],
    ["a proxy's 413", 'tooLarge', (response) => response.writeHead(413).end('<html>'), undefined],
    ["a proxy's 502", 'server', (response) => response.writeHead(502).end('<html>'), undefined],
  ])('reports %s as %s', async (_name, kind, answer, limits) => {
    const client = await clientOf(answer, limits);
    await expect(client.sync('t', { cursor: null, changes: [] })).rejects.toMatchObject({ kind });
    await expect(client.downloadPhoto('t', 'id')).rejects.toMatchObject({ kind });
  });
});

describe("the stand-in's switches", () => {
  let switches, phone;
  beforeEach(async () => {
    let latest;
    switches = {};
    const service = createMemorySyncService({
      getSwitches: () => switches,
      onCode: (_email, code) => (latest = code),
    });
    phone = await signIn({ service, codeFor: () => latest });
  });
  afterEach(() => jest.useRealTimers());

  it.each([
    ['offline', 'unreachable'],
    ['unauthorized', 'unauthorized'],
  ])('%s fails calls as %s until it is off again', async (name, kind) => {
    switches = { [name]: true };
    await expect(phone.sync([scenario()])).rejects.toMatchObject({ kind });
    switches = {};
    expect((await phone.sync()).records).toEqual([]);
  });

  it('slow holds an answer for three seconds', async () => {
    jest.useFakeTimers();
    switches = { slow: true };
    const answered = jest.fn();
    phone.sync().then(answered);
    await jest.advanceTimersByTimeAsync(2999);
    expect(answered).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(answered).toHaveBeenCalled();
  });
});
