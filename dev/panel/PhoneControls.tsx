import { useStore } from 'zustand';

import type { DeviceCheck } from '@core/readiness/deviceChecks';

import { ControlGroup, Toggle, type PanelProps } from './controls';

const FAULTS: Record<string, DeviceCheck> = {
  'No location access': 'location',
  'Approximate only': 'preciseLocation',
  'While in use only': 'backgroundLocation',
  'Location off': 'locationServices',
  'No notifications': 'notifications',
  'No exemption': 'batteryExemption',
  'Saver mode': 'powerSaving',
  DND: 'doNotDisturb',
  Muted: 'volume',
};

export function PhoneControls({ simulator: { phone } }: PanelProps) {
  const { battery, isOnline, isForeground, checks, deniesRequests } = useStore(phone.conditions);
  const { setState } = phone.conditions;
  return (
    <>
      <ControlGroup title="Phone">
        <label>
          Charge
          <input
            type="range"
            value={battery.pct ?? 0}
            onChange={({ target }) =>
              setState({ battery: { ...battery, pct: target.valueAsNumber } })
            }
          />
          {battery.pct}%
        </label>
        <Toggle
          label="Plugged in"
          isOn={battery.isCharging}
          onChange={(isCharging) => setState({ battery: { ...battery, isCharging } })}
        />
        <Toggle
          label="Offline"
          isOn={!isOnline}
          onChange={() => setState({ isOnline: !isOnline })}
        />
        <Toggle
          label="Locked"
          isOn={!isForeground}
          onChange={() => setState({ isForeground: !isForeground })}
        />
        <Toggle
          label="Refuse permission prompts"
          isOn={deniesRequests}
          onChange={(isOn) => setState({ deniesRequests: isOn })}
        />
      </ControlGroup>
      <ControlGroup title="Faults">
        {Object.entries(FAULTS).map(([label, check]) => (
          <Toggle
            key={check}
            label={label}
            isOn={!checks[check]}
            onChange={(isFailing) => phone.setChecks({ [check]: !isFailing })}
          />
        ))}
      </ControlGroup>
    </>
  );
}
