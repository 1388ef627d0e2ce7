import { useState } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { TONE_IDS, type ToneId } from '@core/alarms/sounds';
import type { Settings } from '@core/settings/settings';
import { useServices, useSettings } from '@state/servicesContext';
import { Icon } from '@ui/components/Icon';
import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';
import { usePalette } from '@ui/theme';

import { usePremiumGate } from '../paywall/usePremiumGate';
import { SoundChoiceRow } from './SoundChoiceRow';

type ToneAlertKind = keyof Settings['tones'];

const ALERT_NAMES: Record<ToneAlertKind, string> = {
  drag_warning: 'Early warning',
  stale: 'GPS stale',
  gps_lost: 'GPS lost',
  battery_low: 'Battery low',
  battery_critical: 'Battery critical',
  link_lost: 'Link lost',
};

const TONE_NAMES: Record<ToneId, string> = {
  chime: 'Chime',
  sonar: 'Sonar',
  warble: 'Warble',
  descent: 'Descent',
  triplet: 'Triplet',
  knock: 'Knock',
};

/** Anyone can preview a tone. Choosing one needs premium, and the choice outlasts a lapse. */
function ToneChoices({ kind }: { kind: ToneAlertKind }) {
  const { settings } = useServices();
  const { tones } = useSettings();
  const { requestPremium } = usePremiumGate();

  function selectTone(toneId: ToneId) {
    if (toneId === tones[kind]) return;
    requestPremium(() => settings.update({ tones: { ...tones, [kind]: toneId } }));
  }

  return (
    <View role="radiogroup" aria-label={`${ALERT_NAMES[kind]} tone`}>
      {TONE_IDS.map((toneId) => (
        <SoundChoiceRow
          key={toneId}
          sound={toneId}
          name={TONE_NAMES[toneId]}
          isSelected={toneId === tones[kind]}
          onSelect={() => selectTone(toneId)}
        />
      ))}
    </View>
  );
}

export function TonesSection() {
  const palette = usePalette();
  const { tones } = useSettings();
  const { isPremium } = usePremiumGate();
  const [expandedKind, setExpandedKind] = useState<ToneAlertKind | null>(null);
  return (
    <Section title={isPremium ? 'Alert tones' : 'Alert tones, with Premium'}>
      {(Object.keys(ALERT_NAMES) as ToneAlertKind[]).map((kind) => {
        const isExpanded = kind === expandedKind;
        const toneName = TONE_NAMES[tones[kind]];
        return (
          <View key={kind}>
            <TouchableRipple
              role="button"
              aria-label={`${ALERT_NAMES[kind]} tone: ${toneName}`}
              aria-expanded={isExpanded}
              onPress={() => setExpandedKind(isExpanded ? null : kind)}
            >
              <Row
                title={ALERT_NAMES[kind]}
                description={toneName}
                trailing={
                  <Icon
                    name={isExpanded ? 'chevron-up' : 'chevron-down'}
                    color={palette.textMuted}
                  />
                }
              />
            </TouchableRipple>
            {isExpanded && <ToneChoices kind={kind} />}
          </View>
        );
      })}
    </Section>
  );
}
