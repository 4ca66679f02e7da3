import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  MAX_PASSKEYS_PER_MEMBER,
} from '@clubroom/domain';

export const auth = {
  tagline: 'Clubroom, the app for members',
  signIn: 'Sign in',
  signOut: 'Sign out',
  emailIntroduction: 'We’ll e-mail you a code. No password needed.',
  email: 'E-mail',
  sendCode: 'Send code',
  signInWithPasskey: 'Sign in with a passkey',
  checkEmail: 'Check your e-mail',
  sent: `If {{email}} is on the member list, we’ve sent it an ${EMAIL_CODE_LENGTH}-digit code and a link. Use either within ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
  sent_link: `If {{email}} is on the member list, we’ve sent it a link instead of a code. Open it within ${EMAIL_CODE_LIFETIME_MINUTES} minutes to sign in.`,
  code: 'Code',
  resend: 'Resend code',
  resend_link: 'Resend link',
  resendIn: 'Resend in {{seconds}} s',
  resent: 'New code sent',
  resent_link: 'New link sent',
  changeEmail: 'Change e-mail',
  codeHelp: 'No e-mail? Check your spam folder, or write to {{supportEmail}}.',
  link: {
    introduction: 'This link signs you in as {{email}}.',
    close: 'Back to sign-in',
    stillValid: `Got an e-mail from us in the last ${EMAIL_CODE_LIFETIME_MINUTES} minutes? Its link still signs you in.`,
    alreadySignedIn: 'You’re already signed in as {{email}}',
  },
  sessionEnded: {
    revoked: 'You’ve been signed out on this device. Sign in again to continue.',
    suspended:
      'Your account is suspended. To find out more, write to {{organizationName}} at {{supportEmail}}.',
    lapsed:
      'Your membership has lapsed. To renew it, write to {{organizationName}} at {{supportEmail}}.',
    left: 'Your membership has ended. Thank you for having been part of {{organizationName}}.',
    deceased: 'This account is closed. You can reach {{organizationName}} at {{supportEmail}}.',
  },
  revocation: {
    action: 'Sign out everywhere',
    hint: 'For a lost or stolen phone',
    removePasskeys: 'Sign out and remove passkeys',
    removePasskeysHint: 'Safer if someone else can unlock the phone',
    own: {
      title: 'Sign out everywhere?',
      message:
        'Every phone and tablet is signed out and gets no more notifications, this one too. You can sign in again straight away.',
    },
    member: {
      title: 'Sign {{name}} out everywhere?',
      message:
        'Their phones and tablets are signed out and get no more notifications. They can sign in again straight away.',
      done: '{{name}} is signed out everywhere',
    },
  },
  accountUnavailable: 'We can’t open your account',
  noAccess: {
    suspended: {
      title: 'Your account is suspended',
      message:
        'You can’t use Clubroom at the moment. To find out more, write to {{organizationName}} at {{supportEmail}}.',
    },
    lapsed: {
      title: 'Your membership has lapsed',
      message:
        'Renew it, and everything is back as you left it. To find out how, write to {{organizationName}} at {{supportEmail}}.',
    },
    left: {
      title: 'Your membership has ended',
      message:
        'Thank you for having been part of {{organizationName}}. If you’d like to come back, write to {{supportEmail}}.',
    },
    deceased: {
      title: 'This account is closed',
      message:
        'If there is anything we can help with, write to {{organizationName}} at {{supportEmail}}.',
    },
  },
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
    code_expired:
      'This code no longer works. Ask for a new one, or open the link if the e-mail has one.',
    email_unchanged: 'This is already the account’s address.',
    link_malformed: 'This link is incomplete. Open it again from the e-mail.',
    link_expired: `This link no longer works. A link works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
    mail_unavailable: 'We can’t send e-mail right now. Try again in a few minutes.',
    passkey_rejected: 'That passkey wasn’t accepted. Try again, or use an e-mailed code.',
    passkey_unavailable: 'No passkey could be used on this device. Sign in with an e-mailed code.',
    passkey_not_created:
      'No passkey was added. This device may already have yours, or may need a screen lock first.',
    passkey_needs_biometrics:
      'Passkeys in Clubroom need Face ID or Touch ID. Set that up in Settings, or sign in with an e-mailed code.',
    too_many_passkeys: `You can have up to ${MAX_PASSKEYS_PER_MEMBER} passkeys. Remove one first.`,
  },
} as const;
