import { gzipSync } from 'node:zlib';
import type { Response } from 'express';
import { computeHash } from '../media/mediaFiles';

/** A JSON response that is serialized, compressed and hashed once, and sent many times. */
export interface PreparedResponse {
  body: Buffer;
  gzipBody: Buffer;
  etag: string;
}

export function prepareResponse(value: object): PreparedResponse {
  const body = Buffer.from(JSON.stringify(value));
  return { body, gzipBody: gzipSync(body), etag: `W/"${computeHash(body)}"` };
}

export function sendPreparedResponse(response: Response, { body, gzipBody, etag }: PreparedResponse): void {
  response.set({
    'Content-Type': 'application/json; charset=utf-8',
    'Cache-Control': 'private, no-cache',
    Vary: 'Accept-Encoding',
    ETag: etag,
  });
  if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipBody);
  else response.send(body);
}
