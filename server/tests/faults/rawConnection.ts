import { once } from 'node:events';
import type { Server } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';
import { waitUntil } from './deployment';

export const MULTIPART_HEADERS = { 'Content-Type': 'multipart/form-data; boundary=b' };
export const PHOTO_PART_HEAD = '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';

export function formatRequestHead(requestLine: string, accessToken: string, headers: object = {}) {
  const allHeaders = { Host: 'localhost', Authorization: `Bearer ${accessToken}`, ...headers };
  const headerLines = Object.entries(allHeaders).map(([name, value]) => `${name}: ${value}\r\n`);
  return `${requestLine} HTTP/1.1\r\n${headerLines.join('')}\r\n`;
}

/** A TCP connection for the requests that an HTTP client refuses to send: unfinished, endless or malformed. */
export function openRawConnection(server: Server) {
  const socket = connect((server.address() as AddressInfo).port, '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  let receivedText = '';
  socket.on('data', (chunk) => (receivedText += chunk.toString()));
  const closure = new Promise((resolve) => socket.on('error', () => undefined).on('close', resolve));

  async function write(data: string | Buffer) {
    if (!socket.write(data)) await once(socket, 'drain');
  }

  async function waitForJsonResponse() {
    await waitUntil(() => receivedText.endsWith('}'));
    const [head = '', body = ''] = receivedText.split('\r\n\r\n');
    return { status: Number(head.split(' ')[1]), body: JSON.parse(body) };
  }
  return { socket, closure, write, waitForJsonResponse };
}
