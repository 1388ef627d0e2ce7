import type { Response } from 'express';

// Any origin is safe to allow: credentials are bearer tokens, which no browser sends by itself.
const JSON_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Cache-Control': 'no-store',
  'Content-Type': 'application/json; charset=utf-8',
  'X-Content-Type-Options': 'nosniff',
};

/** Sends JSON with all of its headers in one step, at less cost than `response.json`. */
export function sendJson(response: Response, body: object, status = 200): void {
  const text = JSON.stringify(body);
  response.writeHead(status, { 'Content-Length': Buffer.byteLength(text), ...JSON_HEADERS });
  response.end(text);
}
