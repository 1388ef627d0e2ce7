import './workbench.css';

import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { PlanControls } from '../billing/PlanControls';
import type { SettableBilling } from '../billing/settableBilling';
import { BoatControls } from './BoatControls';
import type { PanelProps } from './controls';
import { CrewControls } from './CrewControls';
import { PhoneControls } from './PhoneControls';
import { PhoneOutputsView } from './PhoneOutputsView';
import { TrackControls } from './TrackControls';
import { useSecondPhone } from './useSecondPhone';

const MIN_SIDE_BY_SIDE_WIDTH = 860;

/** Screenshots set this key. */
const isToggleHidden = localStorage.getItem('isPanelToggleHidden') === 'true';

interface WorkbenchProps extends PanelProps {
  billing: SettableBilling;
  children: ReactNode;
}

/** The app at phone size beside the simulator's panel. A narrow window folds the panel away. */
export function Workbench({ billing, children, ...panelProps }: WorkbenchProps) {
  const { width, height } = useWindowDimensions();
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH && width > height;
  const [isUnfolded, setIsUnfolded] = useState(false);
  const secondPhone = useSecondPhone();
  return (
    <div className={isSideBySide ? 'workbench side-by-side' : 'workbench'}>
      <div className="phone">{children}</div>
      {secondPhone.frame}
      {(isSideBySide || isUnfolded) && (
        <aside className="panel" aria-label="Simulator">
          {isSideBySide && <CrewControls {...panelProps} secondPhone={secondPhone} />}
          <BoatControls {...panelProps} />
          <PhoneControls {...panelProps} />
          <PhoneOutputsView {...panelProps} />
          <PlanControls billing={billing} />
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
