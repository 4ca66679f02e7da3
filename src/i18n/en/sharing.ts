export const sharing = {
  audienceTitle: 'Who can read it from the link?',
  anyone: 'Anyone with the link',
  membersOnly: 'Members only',
  membersOnlyHint: 'The link opens in Clubroom after sign-in.',
  contentTitle: 'What do you want to share?',
  linkOnly: 'Link only',
  linkOnlyHint: {
    organization: 'Only members can open it.',
    group: 'Only the group’s members can open it.',
  },
  textAndLink: 'Text and link',
  textAndLinkHint: 'Whoever you share it with can read the text.',
  publicLink: 'Public link',
  disablePreview: 'Make the link members only',
} as const;
