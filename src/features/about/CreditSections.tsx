import { useServices } from '@state/servicesContext';
import { Icon } from '@ui/components/Icon';
import { LinkRow, type RowProps } from '@ui/components/Row';
import { Section } from '@ui/components/Section';
import { openUrl } from '@ui/openUrl';
import { usePalette } from '@ui/theme';

function ExternalLinkRow({ url, ...rowProps }: RowProps & { url: string }) {
  const palette = usePalette();
  return (
    <LinkRow
      {...rowProps}
      trailing={<Icon name="open-in-new" size={20} color={palette.textMuted} />}
      onPress={() => openUrl(url)}
    />
  );
}

export function MapCreditsSection() {
  const { baseMap } = useServices().ports;
  const credits = baseMap ? [...baseMap.credits.satellite, ...baseMap.credits.standard] : [];
  const urlsByLabel = new Map(credits.map(({ label, url }) => [label, url]));
  if (urlsByLabel.size === 0) return null;
  return (
    <Section title="Map credits">
      {[...urlsByLabel].map(([label, url]) => (
        <ExternalLinkRow key={label} title={label} url={url} />
      ))}
    </Section>
  );
}

export function LicencesSection() {
  return (
    <Section title="Type and icons">
      <ExternalLinkRow
        title="IBM Plex Sans"
        description="© 2017 IBM Corp., with Reserved Font Name “Plex”. SIL Open Font License 1.1."
        url="https://scripts.sil.org/OFL"
      />
      <ExternalLinkRow
        title="Material Design Icons"
        description="By Pictogrammers. Apache License 2.0."
        url="https://www.apache.org/licenses/LICENSE-2.0"
      />
    </Section>
  );
}
