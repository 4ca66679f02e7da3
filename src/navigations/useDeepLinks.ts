import { APP_URL_SCHEME } from '@clubroom/domain';
import { createURL } from 'expo-linking';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { showErrorToast } from '../utils/toast';
import { openRouteTarget } from './openRoute';
import { parseDeepLink } from './parseDeepLink';
import { routeDefinitions } from './routes';

/** Listens above the session gate, so that a link opened while signed out opens after sign-in. */
export function useDeepLinks(linkBaseUrl: string): void {
  useEffect(() => {
    const prefixes = [`${APP_URL_SCHEME}://`, createURL('/'), `${linkBaseUrl}/`];
    function openLink(url: string | null): void {
      const target = url && parseDeepLink(url, prefixes, routeDefinitions);
      if (target) openRouteTarget(target);
    }
    Linking.getInitialURL().then(openLink, showErrorToast);
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [linkBaseUrl]);
}
