export const chatInfo = {
  title: 'Chat info',
  notParticipant: 'You’re no longer in this chat',
  participants: 'In this chat',
  owner: 'Can remove people',
  message: 'Message',
  allMembers: 'See all members',
  shared: {
    title: 'Shared in this chat',
    tabs: { media: 'Photos', file: 'Files', link: 'Links' },
    rows: { media: 'Photos and videos', file: 'Files', link: 'Links' },
    empty: { media: 'No photos or videos yet', file: 'No files yet', link: 'No links yet' },
    emptyMessage: 'Those that anyone sends in this chat are collected here.',
    origin: '{{name}} · {{date}}',
    photo: 'Photo from {{name}}, {{date}}',
    video: 'Video from {{name}}, {{date}}',
    showInChat: 'Show in chat',
  },
} as const;
