import { open, readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { InputError } from './inputError';
import { parseNightLine } from './night';
import { replayNight } from './replayNight';
import { formatSummary } from './summary';
import { parseTrackCsv } from './trackCsv';
import { createTrackNight } from './trackNight';

const USAGE = `Usage:
  npm run -s replay -- TRACK.csv --anchor=LAT,LON --radius=METRES
  npm run -s replay -- NIGHTS.jsonl`;

interface TrackArguments {
  anchor?: string;
  radius?: string;
}

function parseTrackArguments({ anchor = '', radius = '' }: TrackArguments) {
  const match = /^\s*([+-]?[\d.]+)\s*,\s*([+-]?[\d.]+)\s*$/.exec(anchor);
  if (!match) throw new InputError(`A track needs --anchor in decimal degrees.\n${USAGE}`);
  const radiusM = Number(radius.replace(',', '.'));
  if (!radiusM) throw new InputError(`A track needs --radius in metres.\n${USAGE}`);
  return { anchor: { lat: Number(match[1]), lon: Number(match[2]) }, radiusM };
}

async function replayTrackFile(path: string, trackArguments: TrackArguments): Promise<void> {
  const options = { name: path, ...parseTrackArguments(trackArguments) };
  const night = createTrackNight(parseTrackCsv(await readFile(path, 'utf8')), options);
  console.log(formatSummary(night, replayNight(night)));
}

/** Holds one night in memory at a time. */
async function replayNightsFile(path: string): Promise<void> {
  const file = await open(path);
  let lineNumber = 0;
  let nightCount = 0;
  for await (const line of file.readLines()) {
    lineNumber += 1;
    const text = line.trim();
    if (!text) continue;
    nightCount += 1;
    console.log(JSON.stringify(replayNight(parseNightLine(text, lineNumber))));
  }
  if (nightCount === 0) throw new InputError(`${path} holds no nights.`);
}

async function runReplay(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { anchor: { type: 'string' }, radius: { type: 'string' }, help: { type: 'boolean' } },
  });
  const [path] = positionals;
  if (values.help) console.log(USAGE);
  else if (!path || positionals.length > 1) throw new InputError(USAGE);
  else if (/\.(jsonl|ndjson)$/i.test(path)) await replayNightsFile(path);
  else await replayTrackFile(path, values);
}

runReplay().catch((error: unknown) => {
  // Node's file and argument errors carry a `code` and a readable message.
  const isExpected = error instanceof InputError || (error instanceof Error && 'code' in error);
  console.error(isExpected ? error.message : error);
  process.exitCode = 1;
});
