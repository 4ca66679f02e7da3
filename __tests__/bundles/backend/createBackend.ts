import { PUBLIC_SETTINGS_PATH, type PublicSettings } from '@clubroom/domain';
import { expo } from '../../../app.json';
import type { RequestHandler } from '../runtime/Device';
import { createFirestoreChannel } from './createFirestoreChannel';
import { account, documentsByPath, invitingGroup } from './sampleData';

const TOKEN_LIFETIME_SECONDS = 3600;

const PUBLIC_SETTINGS: PublicSettings = {
  minimumAppVersion: expo.version,
  storeUrls: { ios: null, android: 'https://example.org/store' },
  // Not the default colour, so that the bundles derive a palette.
  brand: { name: 'Example Society', color: '#0B6B4F', logoPath: null },
};

function createIdToken() {
  const iat = Math.floor(Date.now() / 1000);
  const claims = { sub: account.id, iat, auth_time: iat, exp: iat + TOKEN_LIFETIME_SECONDS };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

/** Stands in for Firebase inside the test's process. Any code signs in as `account`. */
export function createBackend(): RequestHandler {
  const handleChannelRequest = createFirestoreChannel(documentsByPath);
  const responsesByPathSuffix = {
    [PUBLIC_SETTINGS_PATH]: PUBLIC_SETTINGS,
    '/requestSignInCode': { result: { hasCode: true } },
    '/verifySignInCode': { result: { token: 'custom-token' } },
    '/getMemberDetails': { result: { values: {}, groupIds: [] } },
    '/countSharedGroups': { result: {} },
    '/previewGroupInvitation': { result: { group: invitingGroup } },
    '/registerDeviceToken': { result: null },
    '/createDownloadUrls': { result: { downloadUrls: {} } },
    '/accounts:signInWithCustomToken': {
      idToken: createIdToken(),
      refreshToken: 'refresh-token',
      expiresIn: TOKEN_LIFETIME_SECONDS,
    },
    '/accounts:lookup': { users: [{ localId: account.id, email: account.email }] },
    ':runAggregationQuery': [{ result: { aggregateFields: { aggregate_0: { integerValue: 0 } } } }],
  };

  return async (request) => {
    const { pathname } = request.url;
    if (pathname.endsWith('/channel')) return handleChannelRequest(request);
    const entry = Object.entries(responsesByPathSuffix).find(([suffix]) =>
      pathname.endsWith(suffix),
    );
    if (entry === undefined) throw new Error(`no response for url ${request.url}`);
    return JSON.stringify(entry[1]);
  };
}
