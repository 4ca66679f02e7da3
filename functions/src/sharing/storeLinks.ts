import type { PublicSettings } from '@clubroom/domain';
import { compact } from 'es-toolkit';
import type { FunctionsConfig } from '../core/FunctionsContext';
import { html, type Html } from './html';

export function getStoreUrls(config: FunctionsConfig): PublicSettings['storeUrls'] {
  return {
    ios: config.appStoreUrl,
    android: `https://play.google.com/store/apps/details?id=${config.androidPackageName}`,
  };
}

export function listStoreLinks(config: FunctionsConfig): { label: string; url: string }[] {
  const { ios, android } = getStoreUrls(config);
  return compact([ios && { label: 'App Store', url: ios }, { label: 'Google Play', url: android }]);
}

export function renderStoreLinks(config: FunctionsConfig): Html {
  const links = listStoreLinks(config).map(
    ({ label, url }) => html`<a class="button outline" href="${url}">${label}</a>`,
  );
  return html`<div class="stores">${links}</div>`;
}
