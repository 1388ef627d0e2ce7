import { useState } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** Signs in with a mailed code. Place it in a scrolling `Screen`: it brings the main action. */
export function SignInForm({ onSignedIn }: { onSignedIn?: () => void }) {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  return isCodeSent ? (
    <CodeStep
      email={email.trim()}
      onChangeAddress={() => setIsCodeSent(false)}
      onSignedIn={onSignedIn}
    />
  ) : (
    <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={() => setIsCodeSent(true)} />
  );
}
