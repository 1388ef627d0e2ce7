import { execFileSync } from 'node:child_process';
import type { Server } from 'node:http';
import path from 'node:path';

import express from 'express';

import { EXPO_ENVIRONMENT } from '../../../dev/expoEnvironment';

const OUTPUT_DIRECTORY = path.resolve('dev/dist');

export function exportWebApp(): void {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', 'dist', 'dev'], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function serveWebApp(port: number): Server {
  return express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
    .listen(port, '127.0.0.1');
}
