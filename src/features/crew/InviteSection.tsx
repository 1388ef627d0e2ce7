import { createURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import QRCode from 'react-native-qrcode-svg';

import { runGuarded } from '@core/runtime/runGuarded';
import type { Boat } from '@core/wire/boat';
import { useServices } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Column } from '@ui/components/Column';
import { Section } from '@ui/components/Section';
import { MAX_TEXT_SCALE, RADIUS, SPACING } from '@ui/metrics';
import { useAppTheme, usePalette } from '@ui/theme';

import { RequestButton } from '../account/RequestButton';

const QR_CODE_SIZE = 116;

function formatExpiry(timestamp: string): string {
  return new Date(timestamp).toLocaleString(undefined, {
    weekday: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** The steps come first, because the link opens nothing on a phone without the app. */
function createInvitationMessage(boatName: string, code: string, url: string): string {
  return [
    `Join the crew of ${boatName}, so that your phone rings if the anchor drags.`,
    `Install Riding Light, go to Crew, tap Join a boat and enter ${code}.`,
    `If you have the app, open ${url}`,
  ].join('\n');
}

/** Dark on light in every theme, because some cameras cannot read an inverted code. */
function JoinQrCode({ url }: { url: string }) {
  const { palette, dark } = useAppTheme();
  const color = dark ? palette.background : palette.text;
  const backgroundColor = dark ? palette.text : palette.surface;
  return (
    <View
      accessible
      role="img"
      aria-label="QR code of the join link"
      style={[styles.qrCode, { backgroundColor }]}
    >
      <QRCode value={url} size={QR_CODE_SIZE} color={color} backgroundColor={backgroundColor} />
    </View>
  );
}

interface InvitationProps {
  boatName: string;
  code: string;
  expiresAt: string;
}

function Invitation({ boatName, code, expiresAt }: InvitationProps) {
  const { sharing } = useServices().ports;
  const mutedStyle = { color: usePalette().textMuted };
  const url = createURL('join', { queryParams: { code } });
  const message = createInvitationMessage(boatName, code, url);
  return (
    <>
      <View style={styles.invitation}>
        <View style={styles.codeBlock}>
          <Text variant="bodyMedium" style={mutedStyle}>
            Type or scan
          </Text>
          <Text
            selectable
            testID="join-code"
            variant="headlineMedium"
            maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
            style={styles.code}
          >
            {code}
          </Text>
          <Text variant="bodyMedium" style={mutedStyle}>
            Expires {formatExpiry(expiresAt)}
          </Text>
        </View>
        <JoinQrCode url={url} />
      </View>
      <ActionButton
        variant="main"
        icon="share-variant"
        label="Invite crew"
        onPress={() => void runGuarded('sharing.shareText', () => sharing.shareText(message))}
      />
    </>
  );
}

export function InviteSection({ boat: { name, joinCode, joinCodeExpiresAt } }: { boat: Boat }) {
  const services = useServices();
  return (
    <Section title="Join code">
      <Column isPadded>
        {joinCode && joinCodeExpiresAt ? (
          <Invitation boatName={name} code={joinCode} expiresAt={joinCodeExpiresAt} />
        ) : (
          <Text variant="bodyLarge">The last code has expired. Make a new one to invite crew.</Text>
        )}
        <RequestButton
          variant={joinCode ? 'outlined' : 'main'}
          icon="refresh"
          label="New code"
          sendRequest={() => services.boat.renewJoinCode()}
        />
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  invitation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  codeBlock: { flexGrow: 1, alignItems: 'center' },
  code: { letterSpacing: 3 },
  qrCode: { padding: SPACING.lg, borderRadius: RADIUS.control },
});
