import { router } from 'expo-router';

import { useFollowedBoatName } from '@features/crew/followHooks';
import { useServices, useServiceState } from '@state/servicesContext';
import { Notice } from '@ui/components/Notice';
import { LinkRow } from '@ui/components/Row';
import { Screen } from '@ui/components/Screen';
import { Section } from '@ui/components/Section';

import { AccountRow } from './AccountRow';
import { AlertsSection } from './AlertsSection';
import { AnchoringSection } from './AnchoringSection';
import { BatterySection } from './BatterySection';
import { DisplaySection } from './DisplaySection';
import { GpsSection } from './GpsSection';
import { SoundSection } from './SoundSection';
import { TonesSection } from './TonesSection';

export function SettingsScreen() {
  const { storageHealth } = useServices();
  const hasFailedWrites = useServiceState(storageHealth, (health) => health.hasFailedWrites);
  const followedBoatName = useFollowedBoatName();
  return (
    <Screen
      isTab
      title="Settings"
      footer={
        hasFailedWrites && (
          <Notice message="Changes apply now but aren’t saved yet. Free up space on this phone." />
        )
      }
    >
      <Section>
        <LinkRow
          icon="clipboard-check-outline"
          title="Ready for the night?"
          description="Check this phone and test the alarm."
          onPress={() => router.navigate('/readiness')}
        />
        <AccountRow />
      </Section>
      <DisplaySection />
      <SoundSection />
      <AlertsSection />
      <TonesSection />
      {followedBoatName && (
        <Notice
          tone="neutral"
          message={`The settings below are for your own watch. ${followedBoatName} uses the skipper’s.`}
        />
      )}
      <GpsSection />
      <BatterySection />
      <AnchoringSection />
      <Section>
        <LinkRow
          icon="information-outline"
          title="About"
          description="Version, privacy and credits."
          onPress={() => router.navigate('/about')}
        />
      </Section>
    </Screen>
  );
}
