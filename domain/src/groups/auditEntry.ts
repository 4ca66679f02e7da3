import { z } from 'zod';
import { timestampSchema } from '../time';

const auditActionSchema = z.enum([
  // A group's details. `targetId` is null.
  'group_created',
  'group_renamed',
  'group_default_set',
  'group_default_unset',
  'group_description_changed',
  'group_cover_changed',
  'group_made_public',
  'group_made_request',
  'group_made_hidden',
  'group_posting_restricted',
  'group_posting_opened',
  'group_chat_restricted',
  'group_chat_opened',
  'group_archived',
  'group_unarchived',
  'group_rules_changed',
  'group_questions_changed',
  'group_welcome_changed',
  'earlier_chat_hidden',
  'earlier_chat_shown',
  'group_invitation_created',
  'group_invitation_revoked',
  // A group's members. `targetId` is the member.
  'member_joined',
  'member_joined_by_link',
  'member_left',
  'member_added',
  'member_removed',
  'member_banned',
  'member_unbanned',
  'request_sent',
  'request_withdrawn',
  'request_approved',
  'request_declined',
  'group_admin_assigned',
  'group_admin_removed',
  'group_admin_appointed',
  'group_admin_transferred',
  'group_moderator_assigned',
  'group_moderator_removed',
  'group_title_changed',
  'group_successor_assigned',
  // Moderation. `targetId` is the content's author, or the reported member.
  'post_pinned',
  'post_unpinned',
  'post_removed',
  'comment_removed',
  'message_removed',
  'recent_content_removed',
  'member_warned',
  'member_paused',
  'member_pause_ended',
  'profile_cleared',
  'chat_name_removed',
  'report_dismissed',
  // The organization's members. `targetId` is the member.
  'organization_admin_assigned',
  'organization_admin_removed',
  'company_badge_assigned',
  'company_badge_removed',
  'member_suspended',
  'member_reinstated',
  'sessions_revoked',
  'email_changed',
  'email_change_undone',
  'account_moved',
  'member_deleted',
  'profile_values_changed',
  // The profile fields. `targetId` is null.
  'profile_field_added',
  'profile_field_changed',
  'profile_field_made_public',
  'profile_field_made_private',
  'profile_field_retired',
  'profile_field_restored',
  'profile_fields_ordered',
  // The appearance. `targetId` is null.
  'organization_renamed',
  'logo_changed',
  'brand_color_changed',
  'welcome_changed',
  // The roster. `targetId` is the entry's member, or null before their first sign-in.
  'roster_entry_added',
  'roster_entry_changed',
  'roster_entry_removed',
  'membership_lapsed',
  'membership_left',
  'membership_deceased',
  'membership_restored',
  'renewal_reminders_sent',
  'automatic_lapse_enabled',
  'automatic_lapse_disabled',
  'roster_imported',
  'roster_exported',
  'sign_up_opened',
  'sign_up_restricted',
  // Mailings. `targetId` is null.
  'mail_enabled',
  'mail_disabled',
  'invitations_sent',
  'invitation_reminders_sent',
  'mailing_stopped',
]);

/** Holds ids only, so a member's deletion leaves no name or e-mail address in the log. */
export const auditEntrySchema = z.object({
  id: z.string(),
  /** Null for the organization's log. */
  groupId: z.string().nullable(),
  /** Null when the server acted by itself. */
  actorId: z.string().nullable(),
  action: auditActionSchema,
  targetId: z.string().nullable(),
  /** Identifies the person of a `roster_entry_*` action before their first sign-in. */
  rosterEntryId: z.string().optional(),
  /** The field's label at the time of a `profile_field_*` action. */
  fieldLabel: z.string().optional(),
  createdAt: timestampSchema,
  /** Equals `createdAt`. Paginated lists listen on this field. */
  updatedAt: timestampSchema,
});

export type AuditAction = z.infer<typeof auditActionSchema>;
export type AuditEntry = z.infer<typeof auditEntrySchema>;
