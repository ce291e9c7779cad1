import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { ProblemError, type ProblemCode } from './problems';

export interface BodyFormat {
  contentType: string;
  maxBytes: number;
  /** The problem for a body above `maxBytes`: payload_too_large unless set. */
  oversizeCode?: ProblemCode;
  /** Fills `request.body`. It runs after authentication. */
  parse: (request: Request, response: Response) => Promise<void>;
}

export const MAX_TEXT_BODY_BYTES = 64 * 1024;

export const JSON_BODY_FORMAT: BodyFormat = {
  contentType: 'application/json',
  maxBytes: MAX_TEXT_BODY_BYTES,
  parse: promisify(express.json({ limit: MAX_TEXT_BODY_BYTES })),
};

/** Rejects as soon as the body is known to exceed the limit. The parsers report it only after the last byte. */
export function readBody(format: BodyFormat, request: Request, response: Response): Promise<void> {
  const { maxBytes, oversizeCode = 'payload_too_large' } = format;
  if (Number(request.headers['content-length']) > maxBytes) return Promise.reject(new ProblemError(oversizeCode));

  return new Promise((resolve, reject) => {
    format.parse(request, response).then(resolve, reject);
    // A chunked body declares no length.
    let byteCount = 0;
    request.on('data', (chunk: Buffer) => {
      byteCount += chunk.length;
      if (byteCount > maxBytes) reject(new ProblemError(oversizeCode));
    });
  });
}
