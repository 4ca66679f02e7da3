import type { InboxEntry } from '@clubroom/domain';

/**
 * `<actors>`, `<group>` (also a chat) and `<event>` become names. A key can have variants for
 * the parameter `field`, `sanctionType` or `contentType`, or else the target's type, as in
 * `eventChanged_location`.
 */
const sentences = {
  messageMention: '<actors> mentioned you in <group>',
  messageReply: '<actors> replied to your message in <group>',
  messageReaction: '<actors> reacted to your message',
  chatParticipantAdded: '<actors> added you to a chat',

  postMention: '<actors> mentioned you in a post',
  postReaction: '<actors> reacted to your post',
  comment: '<actors> commented on your post',
  comment_eventComments: '<actors> commented on <event>',
  followedComment: '<actors> commented on a post you follow',
  followedComment_eventComments: '<actors> commented on <event>',
  commentMention: '<actors> mentioned you in a comment',
  commentReply: '<actors> replied to your comment',
  commentReaction: '<actors> reacted to your comment',

  eventChanged: '<event> has a new time',
  eventChanged_endsAt: '<event> has a new end time',
  eventChanged_location: '<event> has a new location',
  eventCancelled: '<event> was cancelled',
  eventReminder: 'Reminder: you are going to <event>',
  seatGranted: 'A place came free: you are going to <event>',
  rsvpWaitlisted: 'You were put on the waiting list for <event>',
  eventMessage: 'The organizers sent a message about <event>',

  joinRequested: '<actors> asked to join <group>',
  requestApproved: 'Your request to join <group> was approved',
  requestDeclined: 'Your request to join <group> was declined',
  memberAdded: '<actors> added you to <group>',
  adminAssigned: 'You are now an admin of <group>',
  moderatorAssigned: 'You are now a moderator of <group>',
  firstAdminAssigned: '<actors> made you an admin of the new group <group>',
  successorAssigned: '<group> had no admin left, so you are now its admin',

  memberSanctioned: 'You received a warning in <group>',
  memberSanctioned_pause: 'Your writing in <group> was paused',
  memberSanctioned_ban: 'You were banned from <group>',
  contentRemoved: 'An admin or moderator removed your post in <group>',
  contentRemoved_comment: 'An admin or moderator removed your comment in <group>',
  contentRemoved_event: 'An admin or moderator removed your event in <group>',
  contentRemoved_message: 'An admin or moderator removed your message in <group>',
  groupReportFiled: 'There is a new report in <group>',
  reportFiled: 'There is a new report for the admins',
  scheduledNewsHeld: 'Scheduled news wasn’t published and needs an admin',
  deletionRequested: 'A member asked for their data to be deleted',
} as const;

export const inbox = {
  title: 'Notifications',
  open: 'Notifications, {{count}} new',
  openMany: 'Notifications, more than {{count}} new',
  markAllRead: 'Mark all as read',
  sections: { unread: 'New', read: 'Earlier' },
  sentences: sentences satisfies Record<InboxEntry['type'], string>,
  actors_one: '<actors> and {{count}} other',
  actors_other: '<actors> and {{count}} others',
  followingDates: '{{sentence}} (this and later dates)',
  manyActors: '<actors> and many others',
  unknown: { actors: 'Someone', group: 'a group', event: 'An event' },
  quote: '“{{text}}”',
  timeAfterDetail: '· {{time}}',
  empty: {
    title: 'No notifications yet',
    message: 'Mentions, replies and changes that concern you stay here for {{count}} days.',
  },
  emptyDetail: { title: 'Choose a notification', message: 'Its chat, post or event opens here.' },
  levels: {
    title: 'Group notifications',
    label: 'Notify me about',
    hint: 'You always hear about changes to events you’re going to.',
    muted: 'You muted this chat, so its messages and mentions stay silent.',
    everything: { label: 'Everything', description: 'Every chat message, post and event' },
    posts: { label: 'Posts and mentions', description: 'Posts, events, and chat messages for you' },
    mentions: {
      label: 'Only mentions',
      description: 'Mentions, replies, and your membership and duties',
    },
    nothing: { label: 'Nothing', description: 'Look in when it suits you' },
  },
} as const;
