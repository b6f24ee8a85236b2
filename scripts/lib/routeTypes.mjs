// Expo writes the routes' types only from its dev server, so a fresh clone has none and any path would compile.
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fromRoot } from './run.mjs';

export function writeRouteTypes() {
  const fromApp = createRequire(fromRoot('mobile/package.json'));
  const fromExpoCli = createRequire(createRequire(fromApp.resolve('expo')).resolve('@expo/cli'));
  const { getTypedRoutesDeclarationFile } = fromExpoCli('@expo/router-server/build/typed-routes/generate');
  const { requireContext } = fromApp('expo-router/internal/testing');
  const { EXPO_ROUTER_CTX_IGNORE } = fromApp('expo-router/_ctx-shared');

  const routes = requireContext(fromRoot('mobile/app'), true, EXPO_ROUTER_CTX_IGNORE);
  mkdirSync(fromRoot('mobile/.expo/types'), { recursive: true });
  writeFileSync(fromRoot('mobile/.expo/types/router.d.ts'), getTypedRoutesDeclarationFile(routes));
}
