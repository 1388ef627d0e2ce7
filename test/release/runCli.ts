import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { EXPO_ENVIRONMENT } from '../../dev/expoEnvironment';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** Runs an installed command as a release build does, without `.env`. Resolves to its output. */
export async function runCli(args: string[], environment = {}) {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...args], {
    cwd: PROJECT_ROOT,
    maxBuffer: MAX_OUTPUT_BYTES,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_NO_DOTENV: '1',
      NODE_ENV: 'production',
      ...environment,
    },
  });
  return stdout;
}

export async function runJsonCli(args: string[], environment = {}) {
  return JSON.parse(await runCli([...args, '--json'], environment));
}
