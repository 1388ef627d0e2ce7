import { concurrently } from 'concurrently';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

const { result } = concurrently([
  { name: 'app', command: 'expo start dev --web --port 8081', env: EXPO_ENVIRONMENT },
]);

result.catch(() => {
  process.exitCode = 1;
});
