import { useStore } from 'zustand';

import type { BoatConditions } from '../simulation/boatModel';
import { ControlGroup, Options, type PanelProps } from './controls';

const DRAG_SPEEDS_M_PER_S = { Swing: 0, 'Slow drag': 0.03, 'Fast drag': 0.5 };
const WIND_STRENGTHS = { Calm: 0.1, Breeze: 0.6, Blow: 1 };
const SKIES = { 'Clear sky': 'clear', 'Poor GPS': 'poor', 'No GPS': 'none' } as const;
const CLOCK_SPEEDS = { '1×': 1, '10×': 10, '60×': 60, '600×': 600 };

export function BoatControls({ simulator }: PanelProps) {
  const { store } = simulator;
  const conditions = useStore(store, (state) => state.conditions);
  const sky = useStore(store, (state) => state.sky);
  const speed = useStore(store, (state) => state.speed);

  function updateConditions(patch: Partial<BoatConditions>) {
    store.setState({ conditions: { ...conditions, ...patch } });
  }

  return (
    <>
      <ControlGroup title="Boat">
        <Options
          options={DRAG_SPEEDS_M_PER_S}
          value={conditions.dragSpeedMPerS}
          onChange={(dragSpeedMPerS) => updateConditions({ dragSpeedMPerS })}
        />
        <button onClick={() => simulator.dropAnchor()}>Let go before opening the app</button>
      </ControlGroup>
      <ControlGroup title="Wind">
        <Options
          options={WIND_STRENGTHS}
          value={conditions.windStrength}
          onChange={(windStrength) => updateConditions({ windStrength })}
        />
        <button onClick={() => updateConditions({ downwindDeg: conditions.downwindDeg + 90 })}>
          Shift 90°
        </button>
      </ControlGroup>
      <ControlGroup title="Reception">
        <Options options={SKIES} value={sky} onChange={(value) => store.setState({ sky: value })} />
      </ControlGroup>
      <ControlGroup title="Clock">
        <Options
          options={CLOCK_SPEEDS}
          value={speed}
          onChange={(value) => store.setState({ speed: value })}
        />
      </ControlGroup>
    </>
  );
}
