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
  errors: {
    too_few_participants: 'Choose at least two people.',
    too_many_participants: 'A chat can have up to 20 people, including you.',
    chat_limit_reached: 'You’re in 500 chats with several people. Leave one to start another.',
  },
} as const;
