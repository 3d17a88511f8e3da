import { openRemoteFile } from './openRemoteFile';

const BYTES = Uint8Array.from({ length: 100 }, (_, index) => index);

function serveRange(init?: RequestInit): Response {
  const [start, end] = String(new Headers(init?.headers).get('Range'))
    .slice('bytes='.length)
    .split('-')
    .map(Number);
  const headers = { 'Content-Range': `bytes ${start}-${end}/${BYTES.length}` };
  return new Response(BYTES.slice(start, end + 1), { status: 206, headers });
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['supports', serveRange],
  ['ignores', () => new Response(BYTES)],
])('with a server that %s Range', (_name, respond) => {
  beforeEach(() => {
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, init) => respond(init));
  });

  it('reports the size', async () => {
    expect((await openRemoteFile('/map.pmtiles')).sizeBytes).toBe(100);
  });

  it('reads a range that passes the end of the file', async () => {
    expect(await (await openRemoteFile('/map.pmtiles')).read(98, 10)).toEqual(
      Uint8Array.of(98, 99),
    );
  });
});
