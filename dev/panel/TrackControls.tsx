import { useState } from 'react';

import { SETUP_RANGES, type AnchorSetup } from '@core/anchor/anchorSetup';
import { parseCoordinates } from '@core/geo/parseCoordinates';

import { parseTrackCsv } from '../../scripts/replay/trackCsv';
import { SIMULATION_ORIGIN } from '../simulation/origin';
import { resampleTrack } from '../simulation/resampleTrack';
import { ControlGroup, type PanelProps } from './controls';

const PLAYBACK_SPEED = 60;

/** A track records no rode, so the setup assumes one that is as long as the radius. */
function createTrackSetup(radiusM: number): AnchorSetup {
  return {
    anchor: SIMULATION_ORIGIN,
    depthM: 5,
    bowHeightM: 1,
    scopePreset: null,
    rodeM: radiusM,
    boatLengthM: 10,
    manualRadiusM: radiusM,
    manualBufferM: null,
    tideRiseM: null,
    sector: null,
    keepOut: [],
  };
}

/** Arms a new watch and plays a CSV track, with its anchor moved into the simulated cove. */
export function TrackControls({ simulator, services }: PanelProps) {
  const [status, setStatus] = useState('');

  async function playTrack(form: HTMLFormElement) {
    const file: File = form.track.files[0];
    const anchor = parseCoordinates(form.centre.value);
    if (!anchor) throw new Error('Enter the centre as latitude, longitude.');
    const fixes = parseTrackCsv(await file.text());
    services.watch.stop();
    simulator.playTrack(resampleTrack(fixes, anchor));
    simulator.store.setState({ speed: PLAYBACK_SPEED });
    services.watch.arm(createTrackSetup(form.radius.valueAsNumber));
    setStatus(`Loaded ${fixes.length} fixes.`);
  }

  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        playTrack(event.currentTarget).catch((error: Error) => setStatus(error.message));
      }}
    >
      <ControlGroup title="Recorded track (t_ms,lat,lon,accuracy_m)">
        <input required name="track" type="file" accept=".csv" aria-label="CSV file" />
        <label>
          Centre <input required name="centre" size={14} placeholder="lat, lon" />
        </label>
        <label>
          Circle, m
          <input
            required
            name="radius"
            type="number"
            defaultValue={40}
            {...SETUP_RANGES.manualRadiusM}
          />
        </label>
        <button>Play track</button>
        <p>{status}</p>
      </ControlGroup>
    </form>
  );
}
