import { useState } from 'react';
import { Text } from 'react-native-paper';

import { usePalette } from '@ui/theme';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** Signs in with a mailed code. Place it first in a `Screen`, so the keyboard covers no field. */
export function SignInForm({ footnote }: { footnote: string }) {
  const palette = usePalette();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  if (isCodeSent) {
    return <CodeStep email={email.trim()} onChangeAddress={() => setIsCodeSent(false)} />;
  }
  return (
    <>
      <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={() => setIsCodeSent(true)} />
      <Text variant="bodyMedium" style={{ color: palette.textMuted }}>
        Your first sign-in creates the account. {footnote}
      </Text>
    </>
  );
}
