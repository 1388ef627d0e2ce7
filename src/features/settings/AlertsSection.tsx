import { useState } from 'react';

import { useFollowedBoatName } from '@features/crew/followHooks';
import { useServices, useSettings } from '@state/servicesContext';
import { ConfirmDialog } from '@ui/components/ConfirmDialog';
import { Section } from '@ui/components/Section';
import { SwitchRow } from '@ui/components/SwitchRow';

import { SettingSwitch } from './SettingSwitch';

/** Switching off needs a confirmation, because a stray tap here would disable the watch. */
function DragAlarmSwitch() {
  const { settings } = useServices();
  const { alertDrag } = useSettings();
  const followedBoatName = useFollowedBoatName();
  const [isConfirming, setIsConfirming] = useState(false);

  function disableDragAlarm() {
    setIsConfirming(false);
    settings.update({ alertDrag: false });
  }

  return (
    <>
      <SwitchRow
        title="Drag alarm"
        description={
          followedBoatName
            ? `For your own watch. It doesn’t silence ${followedBoatName}.`
            : 'When the boat leaves the circle.'
        }
        isOn={alertDrag}
        onChange={(isOn) => (isOn ? settings.update({ alertDrag: true }) : setIsConfirming(true))}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Switch off the drag alarm?"
          message="A watch on this phone will wake nobody, crew included, if the boat leaves the circle."
          confirmLabel="Switch off"
          cancelLabel="Keep it on"
          onConfirm={disableDragAlarm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function AlertsSection() {
  return (
    <Section title="Alerts">
      <DragAlarmSwitch />
      <SettingSwitch
        field="alertDragWarning"
        title="Early warning"
        description="When the boat creeps away while still inside the circle."
      />
      <SettingSwitch
        field="alertGps"
        title="GPS alarm"
        description="When the position goes stale or is lost."
      />
      <SettingSwitch
        field="alertBattery"
        title="Battery alarm"
        description="When the phone keeping watch runs low."
      />
      <SettingSwitch
        field="alertLinkLost"
        title="Link lost"
        description="On a crew phone, when it stops hearing from the boat."
      />
    </Section>
  );
}
