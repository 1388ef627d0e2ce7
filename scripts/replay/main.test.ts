import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function runReplay(fileName, text, ...options) {
  const directory = mkdtempSync(join(tmpdir(), 'replay-'));
  const path = join(directory, fileName);
  writeFileSync(path, text);
  const result = spawnSync('npm', ['run', '-s', 'replay', '--', path, ...options], {
    encoding: 'utf8',
  });
  rmSync(directory, { recursive: true });
  return result;
}

it('summarises a sparse track without calling it stale', () => {
  const text = 't_ms,lat,lon,accuracy_m\n0,50,-4,\n180000,50,-4,\n360000,50.0005,-4,\n';
  const { stdout } = runReplay('track.csv', text, '--anchor=50,-4', '--radius=20');
  expect(stdout.trimEnd().split('\n')).toEqual([
    'Watched: 0.1 hours, 3 fixes',
    'Circle: 20.0 m radius, 5.0 m buffer',
    'Greatest distance: 55.6 m',
    'Rings: 1',
    '  1970-01-01T00:06:00.000Z  drag, after 6 min',
  ]);
});

it('exits with 1 and names a faulty line', () => {
  const { status, stderr } = runReplay('nights.jsonl', '\nnot JSON\n');
  expect(status).toBe(1);
  expect(stderr).toContain('Line 2: expected one JSON object');
});
