import { canMailRosterEntry, getOwnedObjectKey, type Post } from '@clubroom/domain';
import { readResolvedPost } from '../content/readPost';
import { ignoreAlreadyExists } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import type { MailLinkHandler, MailLinkInput } from '../mail/serveMailLink';
import { readRosterEntry } from '../roster/rosterQueries';
import { html, type Html } from '../sharing/html';
import type { Page } from '../sharing/renderPage';
import { createConfirmation, hasConfirmed } from './noticeConfirmations';

/** Returns null once the notice is deleted, or the owner of `entry` has lost their access. */
async function readLinkedPost({ context, entry, targetId }: MailLinkInput): Promise<Post | null> {
  const [post, listEntry] = await Promise.all([
    readResolvedPost(context, targetId),
    readRosterEntry(context.firestore, { entryId: entry.id }),
  ]);
  return post?.deletedAt === null && listEntry && canMailRosterEntry(listEntry) ? post : null;
}

function renderAttachmentLinks({ objectStorage }: FunctionsContext, post: Post): Promise<Html[]> {
  return Promise.all(
    post.attachments.map(async ({ url, fileName }) => {
      const objectKey = getOwnedObjectKey(url, 'uploads', post.authorId);
      if (objectKey === null) return html``;
      return html`<a class="button outline" href="${await objectStorage.signDownload(objectKey)}"
        >Open ${fileName}</a
      >`;
    }),
  );
}

async function createNoticePage(
  { context, brand }: MailLinkInput,
  post: Post,
  isConfirmed: boolean,
): Promise<Page> {
  const title = isConfirmed ? 'Thank you for confirming' : 'Official notice';
  const body = html`<h1>${title}</h1>
    ${isConfirmed && html`<p class="secondary">${brand.name} knows that you have read this notice.</p>`}
    ${!!post.headline && html`<h2>${post.headline}</h2>`}
    <p class="text">${post.text}</p>
    ${await renderAttachmentLinks(context, post)}
    ${!isConfirmed && html`<form method="post"><button>I’ve read this</button></form>`}`;
  return { title, body };
}

export const confirmNoticeHandler: MailLinkHandler = {
  createConfirmationPage: async (input) => {
    const post = await readLinkedPost(input);
    return (
      post &&
      createNoticePage(
        input,
        post,
        await hasConfirmed(input.context.firestore, post.id, input.entry),
      )
    );
  },
  performAction: async (input) => {
    const post = await readLinkedPost(input);
    if (post === null) return null;
    const { firestore } = input.context;
    const { id: entryId, memberId } = input.entry;
    const batch = firestore.batch();
    createConfirmation(firestore, batch, memberId ? { memberId } : { entryId }, {
      postId: post.id,
      source: 'mail',
    });
    if (!(await hasConfirmed(firestore, post.id, input.entry)))
      await batch.commit().catch(ignoreAlreadyExists);
    return createNoticePage(input, post, true);
  },
};
