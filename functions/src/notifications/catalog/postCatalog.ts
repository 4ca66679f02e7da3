import { collections, type Content, type NotificationParameters } from '@clubroom/domain';
import { readBrand } from '../../brand/readBrand';
import { readResolvedPost } from '../../content/readPost';
import {
  OFFICIAL_POLICY,
  type NotificationCatalog,
  type NotificationContent,
  type NotificationDefinition,
  type RenderScope,
} from '../NotificationDefinition';

function describeContent({ text, attachments }: Content): string {
  if (text !== '') return text;
  const kind = attachments[0]?.kind ?? 'file';
  const count = attachments.filter((attachment) => attachment.kind === kind).length;
  return count > 1 ? `Shared ${count} ${kind}s` : `Shared a ${kind}`;
}

async function renderPost(
  { postId }: NotificationParameters['post'],
  scope: RenderScope,
): Promise<NotificationContent | null> {
  const post = await readResolvedPost(scope, postId);
  if (post?.deletedAt !== null) return null;
  return {
    title: scope.group
      ? `${scope.actorName} in ${scope.group.name}`
      : `News from ${(await readBrand(scope)).name}`,
    body: post.headline || describeContent(post),
    target: { type: 'post', id: postId },
    collapseId: postId,
  };
}

function definePostMention(
  addressee: string,
): NotificationDefinition<NotificationParameters['post']> {
  return {
    kind: 'mentions',
    maxCountPerHour: 5,
    render: async (parameters, scope) => {
      const content = await renderPost(parameters, scope);
      const title = `${scope.actorName} mentioned ${addressee} in ${scope.group?.name ?? 'the news'}`;
      return content && { ...content, title, replacedKind: scope.group ? 'posts' : undefined };
    },
  };
}

async function renderHeldNews(
  { postId }: NotificationParameters['scheduledNewsHeld'],
  { firestore }: RenderScope,
): Promise<NotificationContent | null> {
  const news = await firestore.doc(collections.scheduledNews.getDocumentPath(postId)).get();
  if (!news.get('holdReason')) return null;
  return {
    title: 'Scheduled news wasn’t published',
    body: 'It is waiting for an admin.',
    target: { type: 'scheduledNews', id: '' },
  };
}

export const postCatalog = {
  scheduledNewsHeld: { ...OFFICIAL_POLICY, kind: 'administration', render: renderHeldNews },
  news: { ...OFFICIAL_POLICY, kind: 'news', render: renderPost },
  post: { kind: 'posts', maxCountPerHour: 5, render: renderPost },
  postMention: definePostMention('you'),
  postEveryoneMention: definePostMention('everyone'),
  postReaction: { kind: 'comments', isInboxOnly: true, render: renderPost },
} satisfies Partial<NotificationCatalog>;
