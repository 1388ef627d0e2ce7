import { execSync } from 'node:child_process';

function findChromiumPath() {
  try {
    const command =
      'command -v chromium || command -v chromium-browser || command -v google-chrome';
    return execSync(command, { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  }
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromiumPath(),
  args: ['--disable-gpu', '--disable-quic', '--autoplay-policy=no-user-gesture-required'],
};
