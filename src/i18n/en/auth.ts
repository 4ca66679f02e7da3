import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  MAX_PASSKEYS_PER_MEMBER,
} from '@clubroom/domain';

export const auth = {
  tagline: 'For members of {{organizationName}}',
  signIn: 'Sign in',
  signOut: 'Sign out',
  emailIntroduction: 'We’ll e-mail you a code. No password needed.',
  email: 'E-mail',
  sendCode: 'Send code',
  signInWithPasskey: 'Sign in with a passkey',
  checkEmail: 'Check your e-mail',
  codeIntroduction: `If {{email}} is on the member list, we’ve sent it an ${EMAIL_CODE_LENGTH}-digit code. It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
  code: 'Code',
  resend: 'Resend code',
  resendIn: 'Resend in {{seconds}} s',
  codeResent: 'New code sent',
  changeEmail: 'Change e-mail',
  codeHelp: 'No e-mail? Check your spam folder, or write to {{supportEmail}}.',
  accountUnavailable: 'We can’t open your account',
  suspendedTitle: 'Your account is suspended',
  suspendedMessage:
    'You can’t use Clubroom at the moment. To find out more, write to {{organizationName}} at {{supportEmail}}.',
  draftNotSaved: 'Your phone is out of storage, so this draft is lost if you close the app.',
  passkeys: {
    title: 'Passkeys',
    explanation:
      'A passkey signs you in with your face, fingerprint or screen lock, with no code to wait for.',
    offerTitle: 'Sign in faster next time',
    notNow: 'Not now',
    empty: 'No passkeys yet',
    add: 'Add a passkey',
    added: 'Passkey added',
    names: { ios: 'iPhone or iPad', android: 'Android device', other: 'Computer' },
    addedOn: 'Added {{date}}',
    lastUsed: 'Last used {{date}}',
    removeLabel: 'Remove the passkey for {{name}}',
    removeTitle: 'Remove this passkey?',
    removeMessage:
      '“{{name}}”, added {{date}}, will no longer sign you in. You can still sign in with an e-mailed code.',
  },
  errors: {
    code_malformed: `Enter the ${EMAIL_CODE_LENGTH} digits from the e-mail.`,
    code_incorrect: 'That code isn’t right. Check the latest e-mail and try again.',
    code_expired: 'This code no longer works. Ask for a new one.',
    mail_unavailable: 'We can’t send e-mail right now. Try again in a few minutes.',
    passkey_rejected: 'That passkey wasn’t accepted. Try again, or use an e-mailed code.',
    passkey_unavailable: 'No passkey could be used on this device. Sign in with an e-mailed code.',
    passkey_not_created:
      'No passkey was added. This device may already have yours, or may need a screen lock first.',
    too_many_passkeys: `You can have up to ${MAX_PASSKEYS_PER_MEMBER} passkeys. Remove one first.`,
  },
} as const;
