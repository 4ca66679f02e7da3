export const members = {
  errors: {
    invalid_join_year: 'Enter a year from 1900 to this year.',
    invalid_profile_photo: 'This photo can’t be used. Choose it again.',
    terms_not_accepted: 'Accept the terms to continue.',
  },
} as const;
