import { memo, useState } from 'react';

import type { Session } from '@core/session/session';
import { createSessionLog, type LogEntry } from '@core/session/sessionLog';
import { formatSessionTime } from '@core/session/sessionText';
import type { Palette } from '@core/theme/palette';
import { useSettings } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import type { IconName } from '@ui/components/Icon';
import { LinkRow } from '@ui/components/Row';
import { Section } from '@ui/components/Section';
import { usePalette } from '@ui/theme';

const PAGE_SIZE = 20;

const ENTRY_ICONS: Record<LogEntry['kind'], { name: IconName; color: keyof Palette }> = {
  start: { name: 'anchor', color: 'textMuted' },
  adjustment: { name: 'tune-variant', color: 'textMuted' },
  alarm: { name: 'bell-ring', color: 'alarm' },
  gap: { name: 'eye-off-outline', color: 'caution' },
  end: { name: 'flag-checkered', color: 'textMuted' },
};

interface LogSectionProps {
  session: Session;
  onSelectTime: (timeMs: number) => void;
}

export const LogSection = memo(function LogSection({ session, onSelectTime }: LogSectionProps) {
  const palette = usePalette();
  const entries = createSessionLog(session, useSettings().units);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Section title="Log">
      {entries.slice(0, visibleCount).map(({ kind, timeMs, title, details }, index) => (
        <LinkRow
          key={index}
          icon={ENTRY_ICONS[kind].name}
          iconColor={palette[ENTRY_ICONS[kind].color]}
          title={`${formatSessionTime(session.summary, timeMs)} · ${title}`}
          description={details.join('\n') || undefined}
          trailing={null}
          onPress={() => onSelectTime(timeMs)}
        />
      ))}
      {entries.length > visibleCount && (
        <ActionButton
          variant="text"
          label={`Show more (${entries.length - visibleCount} left)`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
});
