import { execFileSync } from 'node:child_process';
import path from 'node:path';

import express from 'express';

import { EXPO_ENVIRONMENT } from '../../../dev/expoEnvironment';

const outputDirectory = path.resolve('dev/dist');

execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', 'dist', 'dev'], {
  env: { ...process.env, ...EXPO_ENVIRONMENT },
  stdio: 'inherit',
});

express()
  .use(express.static(outputDirectory))
  .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
  .listen(Number(process.env.WEB_PORT), '127.0.0.1');
