import type { ReactNode } from 'react';

import type { Services } from '@state/services';

import type { Simulator } from '../simulation/simulator';

export interface PanelProps {
  simulator: Simulator;
  services: Services;
}

export function ControlGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  return (
    <button aria-pressed={isOn} onClick={() => onChange(!isOn)}>
      {label}
    </button>
  );
}

interface OptionsProps<Value> {
  /** Values by label. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Options<Value>({ options, value, onChange }: OptionsProps<Value>) {
  return Object.entries(options).map(([label, option]) => (
    <Toggle key={label} label={label} isOn={option === value} onChange={() => onChange(option)} />
  ));
}
