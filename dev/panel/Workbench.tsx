import './workbench.css';

import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { BoatControls } from './BoatControls';
import type { PanelProps } from './controls';
import { PhoneControls } from './PhoneControls';
import { PhoneOutputsView } from './PhoneOutputsView';
import { TrackControls } from './TrackControls';

const MIN_SIDE_BY_SIDE_WIDTH = 860;

/** Screenshots set this key. */
const isToggleHidden = localStorage.getItem('isPanelToggleHidden') === 'true';

/** The app at phone size beside the simulator's panel. A narrow window folds the panel away. */
export function Workbench({ children, ...panelProps }: PanelProps & { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH && width > height;
  const [isUnfolded, setIsUnfolded] = useState(false);
  return (
    <div className={isSideBySide ? 'workbench side-by-side' : 'workbench'}>
      <div className="phone">{children}</div>
      {(isSideBySide || isUnfolded) && (
        <aside className="panel" aria-label="Simulator">
          <BoatControls {...panelProps} />
          <PhoneControls {...panelProps} />
          <PhoneOutputsView {...panelProps} />
          <TrackControls {...panelProps} />
        </aside>
      )}
      {!isSideBySide && !isToggleHidden && (
        <button className="panel-toggle" onClick={() => setIsUnfolded(!isUnfolded)}>
          Simulator
        </button>
      )}
    </div>
  );
}
