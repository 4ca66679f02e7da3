import { MAX_PROFILE_FIELD_COUNT, MAX_TAG_COUNT } from '@clubroom/domain';

export const profiles = {
  code: {
    title: 'My code',
    hint: 'Another member can scan this with their phone’s camera to open your profile.',
    imageLabel: 'QR code of your profile',
  },
  errors: {
    too_many_fields: `A profile has at most ${MAX_PROFILE_FIELD_COUNT} fields. Retire one first.`,
    too_many_retired_fields: 'No more fields can be added. Restore a retired one and rename it.',
    duplicate_field_label: 'Another field already has this name.',
    too_few_options: 'Enter at least two choices.',
    duplicate_option: 'Two choices are the same.',
    too_many_tags: `You can have up to ${MAX_TAG_COUNT}. Remove one first.`,
    profile_field_changed:
      'An admin has just changed one of these fields. Check it and save again.',
    invalid_phone: 'Enter a phone number, such as +44 20 7946 0123.',
    invalid_website: 'Enter a web address, such as example.org.',
  },
} as const;
