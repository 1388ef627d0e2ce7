import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';

export function LimitationsSection() {
  return (
    <Section title="What no app can cover">
      <Row
        icon="power"
        title="A phone that is off"
        description="Flat, switched off, restarted or with the app force-stopped, it keeps no watch until you open Riding Light again."
      />
      <Row
        icon="bell-off-outline"
        title="A closed app on a silent phone"
        description="If the app is closed, a backup alarm rings. A muted iPhone will not sound it, and a Samsung on silent or vibrate may not."
      />
      <Row
        icon="bluetooth-audio"
        title="Bluetooth speakers and earbuds"
        description="An iPhone sends the alarm to them instead of its own speaker. Disconnect them for the night."
      />
      <Row
        icon="wifi-off"
        title="Crew without internet"
        description="An alarm reaches a crew phone only while both phones are online."
      />
    </Section>
  );
}
