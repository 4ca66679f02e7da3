import { APP_LINK_PATH_PREFIXES } from '@clubroom/domain';
import type { FunctionsConfig } from '../core/FunctionsContext';

/** Lets iOS open this domain's links in the app and use its passkeys. */
function createAppleAppSiteAssociation({ appleAppId }: FunctionsConfig): object {
  const components = APP_LINK_PATH_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
  return {
    applinks: { details: [{ appIDs: [appleAppId], components }] },
    webcredentials: { apps: [appleAppId] },
  };
}

/** Lets Android open this domain's links in the app and use its passkeys. */
function createAssetLinks(config: FunctionsConfig): object {
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: config.androidPackageName,
        sha256_cert_fingerprints: config.androidCertificateFingerprints,
      },
    },
  ];
}

/** Returns the content of each association file by its path. */
export function createAssociationFiles(config: FunctionsConfig): Map<string, object> {
  return new Map([
    ['/.well-known/apple-app-site-association', createAppleAppSiteAssociation(config)],
    ['/.well-known/assetlinks.json', createAssetLinks(config)],
  ]);
}
