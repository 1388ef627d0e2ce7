import { Row, type RowProps } from '@ui/components/Row';
import { Section } from '@ui/components/Section';
import { usePalette } from '@ui/theme';

const PREMIUM_FEATURES: RowProps[] = [
  {
    icon: 'account-group-outline',
    title: 'Crew sync',
    description: 'Your circle and alarms on every crew phone, wherever there is internet.',
  },
  {
    icon: 'share-variant-outline',
    title: 'A live link',
    description: 'Anyone ashore can see the boat at anchor, without the app.',
  },
  {
    icon: 'vector-polygon',
    title: 'Shaped zones',
    description: 'Limits that fit a tight anchorage.',
  },
  {
    icon: 'music-note-outline',
    title: 'Your choice of tones',
    description: 'For GPS, battery and other alerts.',
  },
];

export function PlanComparison() {
  const palette = usePalette();
  return (
    <>
      <Section title="Premium adds">
        {PREMIUM_FEATURES.map((feature) => (
          <Row key={feature.title} iconColor={palette.primary} {...feature} />
        ))}
      </Section>
      <Section title="Always free">
        <Row
          icon="anchor"
          title="The whole watch on one phone"
          description="Drag, GPS and battery alarms, the early warning, the chart and your history."
        />
      </Section>
    </>
  );
}
