import {
  getJoinPath,
  truncateText,
  type MailingType,
  type OrganizationEvent,
  type Post,
} from '@clubroom/domain';
import { compact } from 'es-toolkit';
import type { MailBlock } from '../brand/renderMail';
import type { MailingInput } from '../mail/MailingDefinition';

const MAX_NEWS_TITLE_LENGTH = 70;

export function getNewsTitle({ headline, text }: Post): string {
  const [firstLine = ''] = text.trim().split('\n', 1);
  return headline || truncateText(firstLine.trim(), MAX_NEWS_TITLE_LENGTH) || 'Photos or files';
}

export function createNewsBlocks(
  { headline, text, attachments, poll }: Post,
  defaultTitle: string,
): MailBlock[] {
  return compact([
    { title: headline || defaultTitle },
    text,
    poll && 'It comes with a poll. You can vote in the app.',
    attachments.length > 0 && 'The photos and files that come with it are in the app.',
  ]);
}

/** Mail goes to the whole roster, so it never names a group's event. */
export function isMailableEvent({ groupId, cancelledAt, endsAt }: OrganizationEvent): boolean {
  return groupId === null && cancelledAt === null && endsAt > Date.now();
}

/** The join link opens the app, fills in the address at sign-in, or explains the installation. */
export function createOpenAppButton({
  context,
  entry,
}: Pick<MailingInput<MailingType>, 'context' | 'entry'>): MailBlock {
  return {
    label: entry.memberId === null ? 'Get the app' : 'Open in Clubroom',
    url: context.getConfig().linkBaseUrl + getJoinPath(entry.email),
  };
}
