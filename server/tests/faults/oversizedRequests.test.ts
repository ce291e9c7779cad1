import { describe, expect, it } from 'vitest';
import { insertIssue } from '../../dev/back-office/issues';
import { backOffice, createSignedInResident, server } from '../support/testServer';
import { formatRequestHead, MULTIPART_HEADERS, openRawConnection, PHOTO_PART_HEAD } from './rawConnection';

const MEGABYTE = 1024 * 1024;
const MEGABYTE_CHUNK = encodeChunk('a'.repeat(MEGABYTE));

function encodeChunk(text: string) {
  return Buffer.from(`${text.length.toString(16)}\r\n${text}\r\n`);
}

describe.each([
  { path: '/issues/:id/comments', headers: { 'Content-Type': 'application/json' }, code: 'payload_too_large' },
  { path: '/issues/:id/photos', headers: MULTIPART_HEADERS, code: 'photo_too_large' },
])('POST $path', ({ path, headers, code }) => {
  async function sendHead(lengthHeader: object) {
    const resident = await createSignedInResident();
    const requestLine = `POST ${path.replace(':id', await insertIssue(backOffice, resident))}`;
    const connection = openRawConnection(server);
    await connection.write(formatRequestHead(requestLine, resident.accessToken, { ...headers, ...lengthHeader }));
    return connection;
  }

  async function beginChunkedBody() {
    const connection = await sendHead({ 'Transfer-Encoding': 'chunked' });
    await connection.write(encodeChunk(PHOTO_PART_HEAD));
    return connection;
  }

  it('refuses a declared length above the limit before the body arrives', async () => {
    const connection = await sendHead({ 'Content-Length': 1024 * MEGABYTE });

    expect(await connection.waitForJsonResponse()).toMatchObject({ status: 413, body: { code } });
  });

  it('refuses a chunked body that passes the limit before it ends', async () => {
    const connection = await beginChunkedBody();

    for (let index = 0; index < 11; index++) await connection.write(MEGABYTE_CHUNK);

    expect(await connection.waitForJsonResponse()).toMatchObject({ status: 413, body: { code } });
  });

  it('keeps none of a 400 MB body in memory', async () => {
    const connection = await beginChunkedBody();
    const initialBytes = process.memoryUsage.rss();

    for (let index = 0; index < 400; index++) await connection.write(MEGABYTE_CHUNK);

    // The margin is for discarded chunks that have not been collected yet.
    expect(process.memoryUsage.rss() - initialBytes).toBeLessThan(200 * MEGABYTE);
  });
});

it('refuses a URL above the header limit with a problem document', async () => {
  const connection = openRawConnection(server);

  await connection.write(formatRequestHead(`GET /health?${'a'.repeat(20_000)}`, 'unused'));

  expect(await connection.waitForJsonResponse()).toMatchObject({ status: 431, body: { code: 'headers_too_large' } });
});

it('refuses bytes that are not HTTP with a problem document', async () => {
  const connection = openRawConnection(server);

  await connection.write('not a request\r\n\r\n');

  expect(await connection.waitForJsonResponse()).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
});
