import { SCOPE_PRESETS } from '@core/anchor/anchorSetup';
import { useServices, useSettings } from '@state/servicesContext';
import { Section } from '@ui/components/Section';

import { ChoiceRow } from './ChoiceRow';

const SCOPE_CHOICES = SCOPE_PRESETS.map((scope) => ({ value: scope, label: `${scope}:1` }));

export function AnchoringSection() {
  const { settings } = useServices();
  return (
    <Section title="Anchoring">
      <ChoiceRow
        label="Default scope"
        choices={SCOPE_CHOICES}
        value={useSettings().defaultScope}
        onChange={(defaultScope) => settings.update({ defaultScope })}
      />
    </Section>
  );
}
