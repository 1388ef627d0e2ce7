import { useState } from 'react';

import { ControlGroup, Toggle, type PanelProps } from './controls';
import { startTestCrew } from './startTestCrew';
import type { useSecondPhone } from './useSecondPhone';

interface CrewControlsProps extends PanelProps {
  secondPhone: ReturnType<typeof useSecondPhone>;
}

export function CrewControls({ services, secondPhone }: CrewControlsProps) {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');

  async function startBothPhones() {
    setIsBusy(true);
    setErrorMessage('');
    await startTestCrew(services, await secondPhone.open()).catch((error: Error) =>
      setErrorMessage(`Setup failed (${error.message}). See the server's output in the terminal.`),
    );
    setIsBusy(false);
  }

  return (
    <ControlGroup title="Two phones">
      <Toggle
        label="Second phone"
        isOn={secondPhone.frame !== null}
        onChange={(isOn) => (isOn ? void secondPhone.open() : secondPhone.close())}
      />
      <button disabled={isBusy} onClick={() => void startBothPhones()}>
        Start as skipper and crew
      </button>
      {errorMessage && <p>{errorMessage}</p>}
    </ControlGroup>
  );
}
