import type { ConfigContext } from 'expo/config';

import { APP_IDENTIFIER } from '@core/wire/purchase';

import createAppConfig from '../../../app.config';

it('verifies purchases under the identifier that the app is built with', () => {
  const { ios, android } = createAppConfig({ projectRoot: process.cwd() } as ConfigContext);
  expect([ios?.bundleIdentifier, android?.package]).toEqual([APP_IDENTIFIER, APP_IDENTIFIER]);
});
