import { useState } from 'react';

import { useServices } from '@state/servicesContext';

import { IntroductionStep } from './IntroductionStep';
import { PermissionsStep } from './PermissionsStep';

export function WelcomeScreen() {
  const { settings } = useServices();
  const [hasReadIntroduction, setHasReadIntroduction] = useState(false);
  return hasReadIntroduction ? (
    <PermissionsStep onFinish={() => settings.update({ hasCompletedWelcome: true })} />
  ) : (
    <IntroductionStep onContinue={() => setHasReadIntroduction(true)} />
  );
}
