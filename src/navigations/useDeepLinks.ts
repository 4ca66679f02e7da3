import { APP_URL_SCHEME, parseJoinLink, parseSignInLink } from '@clubroom/domain';
import { createURL } from 'expo-linking';
import { useEffect, useLayoutEffect } from 'react';
import { BackHandler, Linking, Platform } from 'react-native';
import { joinLinkOpened, signInLinkOpened } from '../reducers/signIn.reducer';
import type { AppDispatch } from '../store/storeTypes';
import { showErrorToast } from '../utils/toast';
import { openRouteTarget } from './openRoute';
import { parseDeepLink } from './parseDeepLink';
import { routeDefinitions } from './routes';

/** A recreated Android activity keeps its intent, so it reports the same launch URL again. */
let handledLaunchUrl: string | null = null;

/** Listens above the session gate, so that a link opened while signed out opens after sign-in. */
export function useDeepLinks(linkBaseUrl: string, dispatch: AppDispatch): void {
  // Registered before the navigator's listener, so it receives only a press that closes the activity.
  useLayoutEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handledLaunchUrl = null;
      return false;
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const prefixes = [`${APP_URL_SCHEME}://`, createURL('/'), `${linkBaseUrl}/`];
    function openLink(url: string | null): void {
      if (url === null) return;
      const linkSecret = parseSignInLink(url);
      if (linkSecret !== null) dispatch(signInLinkOpened(linkSecret));
      const invitedEmail = parseJoinLink(url);
      if (invitedEmail !== null) dispatch(joinLinkOpened(invitedEmail));
      const target = parseDeepLink(url, prefixes, routeDefinitions);
      if (target) openRouteTarget(target);
    }
    Linking.getInitialURL().then((url) => {
      if (url !== handledLaunchUrl) openLink(url);
      handledLaunchUrl = url;
    }, showErrorToast);
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [dispatch, linkBaseUrl]);
}
