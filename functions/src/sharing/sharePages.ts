import {
  EVERYONE_MENTION_ID,
  resolveMentions,
  truncateText,
  type OrganizationEvent,
  type Post,
} from '@clubroom/domain';
import { formatEventSchedule } from '../events/formatEventSchedule';
import { html } from './html';
import { renderOpenButton, type Page } from './renderPage';

const MAX_DESCRIPTION_LENGTH = 200;

/** The one page for private, removed and unknown content, so that a link reveals nothing. */
export function createMembersOnlyPage(organizationName: string, path: string): Page {
  const description = `Members of ${organizationName} can open this link in the app.`;
  return {
    title: `${organizationName} on Clubroom`,
    description,
    body: html`<h1>Shared with members</h1>
      <p class="secondary">${description}</p>
      ${renderOpenButton(path)}`,
  };
}

/** The same for every secret, valid or not: the visitor may not be a member. */
export function createGroupInvitationPage(organizationName: string, path: string): Page {
  const title = `An invitation to a group of ${organizationName}`;
  const description = 'Members can open this link in the app, to see the group and join it.';
  return {
    title,
    description,
    body: html`<h1>${title}</h1>
      <p class="secondary">${description}</p>
      ${renderOpenButton(path)}`,
  };
}

export function createPostPage(organizationName: string, post: Post): Page {
  // A public page names no member.
  const text = resolveMentions(post.text, (id) =>
    id === EVERYONE_MENTION_ID ? 'everyone' : 'member',
  );
  const title = post.headline || `${post.isNews ? 'News' : 'A post'} from ${organizationName}`;
  return {
    title,
    description: truncateText(text, MAX_DESCRIPTION_LENGTH),
    body: html`<h1>${title}</h1>
      <p class="text">${text}</p>
      ${post.attachments.length > 0 && html`<p class="secondary">Members can see the attachments in the app.</p>`}
      ${renderOpenButton(`/posts/${post.id}`)}`,
  };
}

export function createEventPage(event: OrganizationEvent): Page {
  const time = formatEventSchedule(event);
  const isCancelled = event.cancelledAt !== null;
  return {
    title: isCancelled ? `Cancelled: ${event.title}` : event.title,
    description: truncateText(
      [time, event.location].filter(Boolean).join(' · '),
      MAX_DESCRIPTION_LENGTH,
    ),
    body: html`<p class="category">${isCancelled ? 'Cancelled' : 'Event'}</p>
      <h1>${event.title}</h1>
      <dl>
        <dt>When</dt>
        <dd>${time}</dd>
        ${
          event.location &&
          html`<dt>Where</dt>
            <dd>${event.location}</dd>`
        }
      </dl>
      <p class="text">${event.description}</p>
      ${renderOpenButton(`/events/${event.id}`)}
      ${!isCancelled && html`<a class="button outline" href="/calendar/${event.id}.ics">Add to calendar</a>`}`,
  };
}
