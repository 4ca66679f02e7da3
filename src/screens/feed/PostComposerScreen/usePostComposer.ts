import {
  canPublishPost,
  countCodePoints,
  EVERYONE_MENTION_ID,
  headlineSchema,
  isGroupAdmin,
  isValidPublishTime,
  listMentionIds,
  MAX_TEXT_LENGTH,
  toAttachments,
  type Group,
  type Post,
  type ScheduledNews,
  type WriteRestriction,
} from '@clubroom/domain';
import { pick } from 'es-toolkit/object/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newsApi } from '../../../api/news.api';
import {
  useContentComposer,
  type ContentComposer,
} from '../../../hooks/content/useContentComposer';
import { useDisplayText } from '../../../hooks/content/useMentions';
import { useJoinedGroup } from '../../../hooks/groups/useMyGroups';
import { useWriteRestriction } from '../../../hooks/moderation/useWriteRestriction';
import { useIsMailEnabled } from '../../../hooks/push/useIsMailEnabled';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import type { Draft } from '../../../reducers/drafts.reducer';

export interface PostComposer extends ContentComposer {
  /** Undefined for news, and until a group is chosen. */
  group: Group | undefined;
  restriction: WriteRestriction | null;
  isEdit: boolean;
  originalId: string | null;
  isPublishTimeValid: boolean;
  setIsCoverPending: (isPending: boolean) => void;
  canPublishNews: boolean;
  /** True while an official notice cannot be sent, because the organization's mail is off. */
  isMailRequired: boolean;
  /** True if the draft adds a mention of everyone where the member is no admin. */
  hasForbiddenMention: boolean;
  /** False where the shared link never shows the text. */
  canEnablePreview: boolean;
  confirmDiscard: () => Promise<void>;
}

/** Returns the function that saves a scheduled draft over `postId`, or for null as new. */
function useNewsScheduling(postId: string | null): (draft: Draft) => Promise<null> | null {
  const { generateId } = useServices();
  const [saveNews] = newsApi.useSaveScheduledNewsMutation();
  return ({ publishAt, attachments, ...draft }) => {
    if (publishAt === null) return null;
    const fields = {
      ...pick(draft, ['headline', 'cover', 'text', 'isOfficialNotice', 'isPublicPreviewEnabled']),
      attachments: toAttachments(attachments),
      publishAt,
    };
    // The draft's id is stored with it, so a reopened composer repeats the same key. The id of a
    // migrated draft contains its text, and can exceed the limit.
    const idempotencyKey = draft.id?.slice(0, MAX_TEXT_LENGTH) ?? generateId();
    return saveNews({ postId, idempotencyKey, fields }).unwrap();
  };
}

export function usePostComposer(
  original: Post | ScheduledNews | null,
  presetGroupId: string | null,
): PostComposer {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const { confirm } = useDialogs();
  const nowMs = useNow();
  const [isCoverPending, setIsCoverPending] = useState(false);
  const isEdit = original !== null;
  const originalId = original?.id ?? null;
  const canPublishNews = canPublishPost(account, null);

  const getGroupId = ({ isNews, groupId }: Draft) => (isNews ? null : (groupId ?? presetGroupId));

  const composer = useContentComposer({
    draftKey: `post/${presetGroupId ?? 'feed'}`,
    getDestination: (draft) => ({
      kind: 'post',
      groupId: getGroupId(draft),
      isPublicPreviewEnabled: draft.isPublicPreviewEnabled,
      ...(draft.isOfficialNotice && { isOfficialNotice: true }),
      ...(draft.isNews && {
        headline: headlineSchema.safeParse(draft.headline).data,
        cover: draft.cover,
      }),
    }),
    original,
    saveDirectly: useNewsScheduling(originalId),
    onQueued: ({ publishAt }) =>
      publishAt === null || isEdit ? navigation.goBack() : navigation.replace('ScheduledNews'),
  });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('feed.composer.discardTitle'),
      message: t('feed.composer.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) composer.discardDraft();
  }

  async function confirmNotice(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('notices.composer.confirmTitle'),
      message: t('notices.composer.confirmMessage'),
      confirmLabel: t('notices.composer.confirmLabel'),
    });
    if (isConfirmed) await composer.sendDraft();
  }

  const { draft } = composer;
  const isMailEnabled = useIsMailEnabled(canPublishNews).value;
  const isMailRequired = draft.isOfficialNotice && !isMailEnabled;
  const group = useJoinedGroup(getGroupId(draft));
  const restriction = useWriteRestriction(group, 'post');
  const isPublishTimeValid = draft.publishAt === null || isValidPublishTime(draft.publishAt, nowMs);
  const isNewsReady =
    !isCoverPending &&
    isPublishTimeValid &&
    (draft.publishAt === null || draft.poll === null) &&
    headlineSchema.safeParse(draft.headline).success;
  const hasForbiddenMention =
    listMentionIds(draft.text).includes(EVERYONE_MENTION_ID) &&
    !original?.mentionIds?.includes(EVERYONE_MENTION_ID) &&
    !(group && isGroupAdmin(account, group.id));
  // The counter includes the names of mentions, which the stored text counts as one each.
  const isWithinLimit = countCodePoints(useDisplayText(draft.text)) <= MAX_TEXT_LENGTH;
  return {
    ...composer,
    hasForbiddenMention,
    canSend:
      composer.canSend &&
      isWithinLimit &&
      !hasForbiddenMention &&
      !isMailRequired &&
      (draft.isNews ? canPublishNews && isNewsReady : group !== undefined && !restriction),
    // A scheduled notice can still be edited and deleted.
    sendDraft:
      draft.isOfficialNotice && draft.publishAt === null ? confirmNotice : composer.sendDraft,
    isMailRequired,
    canEnablePreview: draft.isNews || group?.visibility === 'public',
    group,
    restriction,
    isEdit,
    originalId,
    isPublishTimeValid,
    setIsCoverPending,
    canPublishNews,
    confirmDiscard,
  };
}
