import { concurrently } from 'concurrently';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

// The app keeps running if the server exits, because the watch needs no backend.
const { result } = concurrently([
  { name: 'app', command: 'expo start dev --web --port 8081', env: EXPO_ENVIRONMENT },
  { name: 'server', command: 'tsx dev/server/main.ts' },
]);

result.catch(() => {
  process.exitCode = 1;
});
