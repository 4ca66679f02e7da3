import { getStateFromPath } from '@react-navigation/native';
import type { RouteTarget } from './openRoute';
import type { RouteLayout } from './RouteLayout';

/** Parameters become Firestore document ids, so they must not contain a slash or dot. */
const SAFE_PATH_PATTERN = /^[\w/-]{1,200}$/;

/** Returns the route that `url` links to, or null if it has none of `prefixes` or matches no route. */
export function parseDeepLink(
  url: string,
  prefixes: readonly string[],
  layouts: Record<string, RouteLayout>,
): RouteTarget | null {
  const prefix = prefixes.find((candidate) => url.startsWith(candidate));
  if (prefix === undefined) return null;
  const [path = ''] = url.slice(prefix.length).split(/[?#]/);
  if (!SAFE_PATH_PATTERN.test(path)) return null;

  for (const [name, { link }] of Object.entries(layouts)) {
    const route = link && getStateFromPath(path, { screens: { [name]: link.path } })?.routes[0];
    if (route) return { tab: link.tab, name, params: route.params };
  }
  return null;
}
