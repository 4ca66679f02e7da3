export const CERTIFICATE_FILE_NAME = 'smtp.crt';
export const CONFIG_FILE_NAME = 'production.json';
export const KEY_FILE_NAME = 'smtp.key';

export const SMOKE_SECRETS = {
  SMTP_PASSWORD: 'smoke-smtp-password',
  PUSH_GATEWAY_TOKEN: 'smoke-gateway-token',
  S3_SECRET_ACCESS_KEY: 'smoke-secret-access-key',
};
