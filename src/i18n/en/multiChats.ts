export const multiChats = {
  untitled: 'Chat',
  cutOffHistory: 'Messages from before you were added aren’t shown.',
  notices: {
    created: '{{actor}} started this chat with {{names}}',
    added: '{{actor}} added {{names}}',
    removed: '{{actor}} removed {{names}}',
    left: '{{actor}} left',
    renamed: '{{actor}} changed the chat’s name',
    ownActor: 'You',
    ownName: 'you',
    namePair: '{{names}} and {{lastName}}',
  },
} as const;
