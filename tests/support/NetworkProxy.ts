import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

export type Fault =
  /** The request never reaches the server. */
  | 'drop-request'
  /** The server handles the request, but its response is lost. */
  | 'drop-response'
  /** No fault: it lets a later rule apply to a later request. */
  | 'forward'
  /** The request reaches the server once the promise resolves. */
  | Promise<void>
  /** The server handles the request at once, but its response arrives only when the promise resolves. */
  | { responseGate: Promise<void> }
  /** No response ever arrives. */
  | 'hang'
  /** The proxy answers in the server's place. */
  | { status: number; headers?: Record<string, string>; body?: string };

interface FaultRule {
  pattern: RegExp;
  fault: Fault;
  remainingCount: number;
}

export const CAPTIVE_PORTAL: Fault = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  body: '<h1>Wi-Fi login</h1>',
};

/** The network between one phone and the real server, on loopback. */
export class NetworkProxy {
  /** Every request that the phone has sent, as `GET /levies?propertyId=…`. */
  readonly requests: string[] = [];
  private readonly openRequests = new Map<ServerResponse, string>();
  private rules: FaultRule[] = [];
  private isConnected = true;
  private pathPrefix = '';
  private readonly server = http.createServer((request, response) => this.handleRequest(request, response));

  constructor(private readonly targetUrl: string) {}

  async listen() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  /** Returns the API address for a new app process. An earlier process can no longer send or receive anything. */
  createProcessUrl() {
    this.pathPrefix = `/${randomUUID()}`;
    this.server.closeAllConnections();
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}${this.pathPrefix}`;
  }

  close() {
    this.server.close();
    this.server.closeAllConnections();
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    if (!isConnected) this.server.closeAllConnections();
  }

  /** Applies `fault` to the next `count` requests whose `METHOD /path` matches `pattern`. */
  injectFault(pattern: RegExp, fault: Fault, count = Infinity) {
    this.rules.push({ pattern, fault, remainingCount: count });
  }

  /** Holds the next request that matches `pattern`, and returns the function that releases it. */
  holdRequest(pattern: RegExp) {
    let releaseRequest = () => {};
    this.injectFault(pattern, new Promise<void>((resolve) => (releaseRequest = resolve)), 1);
    return releaseRequest;
  }

  /** Holds the response to the next request that matches `pattern`, and returns the function that releases it. */
  holdResponse(pattern: RegExp) {
    let releaseResponse = () => {};
    this.injectFault(pattern, { responseGate: new Promise<void>((resolve) => (releaseResponse = resolve)) }, 1);
    return releaseResponse;
  }

  clearFaults() {
    this.rules = [];
  }

  countRequests(pattern: RegExp) {
    return this.requests.filter((requestLine) => pattern.test(requestLine)).length;
  }

  /** Counts the requests whose response has not ended. */
  countOpenRequests(pattern: RegExp) {
    return [...this.openRequests.values()].filter((requestLine) => pattern.test(requestLine)).length;
  }

  private takeFault(requestLine: string): Fault | undefined {
    if (!this.isConnected) return 'drop-request';
    const rule = this.rules.find(({ pattern, remainingCount }) => remainingCount > 0 && pattern.test(requestLine));
    if (rule) rule.remainingCount -= 1;
    return rule?.fault;
  }

  private handleRequest(request: IncomingMessage, response: ServerResponse) {
    if (!request.url?.startsWith(this.pathPrefix)) return void response.destroy();
    request.url = request.url.slice(this.pathPrefix.length);
    const requestLine = `${request.method} ${request.url}`;
    this.requests.push(requestLine);
    this.openRequests.set(response, requestLine);
    response.on('close', () => this.openRequests.delete(response));
    const fault = this.takeFault(requestLine);

    if (fault === 'drop-request') response.destroy();
    else if (fault instanceof Promise) void fault.then(() => this.forwardRequest(request, response));
    else if (typeof fault === 'object' && 'status' in fault)
      response.writeHead(fault.status, fault.headers).end(fault.body);
    else if (fault !== 'hang') this.forwardRequest(request, response, fault);
  }

  private forwardRequest(request: IncomingMessage, response: ServerResponse, fault?: Fault) {
    const options = { method: request.method, headers: request.headers, agent: false };
    const upstreamRequest = http.request(this.targetUrl + request.url, options, async (upstreamResponse) => {
      if (fault === 'drop-response') return response.destroy();
      if (typeof fault === 'object' && 'responseGate' in fault) await fault.responseGate;
      // Without keep-alive, a new process never reuses a socket that the proxy has closed.
      const headers = { ...upstreamResponse.headers, connection: 'close' };
      response.writeHead(upstreamResponse.statusCode ?? 502, headers).flushHeaders();
      pipeline(upstreamResponse, response, () => undefined);
    });
    upstreamRequest.on('error', () => response.destroy());
    response.on('close', () => upstreamRequest.destroy());
    request.pipe(upstreamRequest);
  }
}
