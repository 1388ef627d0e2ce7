import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';

import { scripts } from '../../../package.json';

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..', '..');

/** The arguments of `npm run server` between `node` and the entry. */
const NODE_OPTIONS = scripts.server.split(' ').slice(1, -1);

/** Runs a server entry in a child process. Rejects with its stderr if it does not start. */
export async function startServerProcess(
  settings: Record<string, string>,
  entryPath = 'server/main.ts',
) {
  const child = spawn(process.execPath, [...NODE_OPTIONS, entryPath], {
    cwd: PROJECT_DIRECTORY,
    env: { NODE_ENV: 'production', ...settings },
  });
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);
  const errorOutput = readText(child.stderr);

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      if (entry.msg === 'Server listening') resolve(entry.port);
    });
    void exitCode.then(async (code) =>
      reject(new Error(`Exit code ${code}: ${await errorOutput}`)),
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid as number,
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
