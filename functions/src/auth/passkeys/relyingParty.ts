import type { FunctionsConfig } from '../../core/FunctionsContext';

function toAndroidOrigin(certificateFingerprint: string): string {
  const hash = Buffer.from(certificateFingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

export function getRelyingPartyId({ passkeyOrigin }: FunctionsConfig): string {
  return new URL(passkeyOrigin).hostname;
}

/** iOS reports the associated domain as its origin; Android reports the app's certificate. */
export function getPasskeyOrigins(config: FunctionsConfig): string[] {
  return [config.passkeyOrigin, ...config.androidCertificateFingerprints.map(toAndroidOrigin)];
}
