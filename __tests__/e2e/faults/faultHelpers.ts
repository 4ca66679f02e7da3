import type { Page } from '@playwright/test';
import { createTestEvent, deleteAllEvents } from '../../support/events';
import { createDirectChat } from '../../support/chats';
import { expect } from '../../support/browser';
import { getChatRow } from '../chats/chatHelpers';
import { createGroupWithPost, getArticle } from '../feed/feedHelpers';
import { getMessage } from '../messages/conversationHelpers';

export const MESSAGE_TEXT = 'Did you get the agenda?';

/** Creates a member with one post in their Feed, one direct chat and one event. */
export async function createMemberWithContent() {
  const { admin: member, author, post } = await createGroupWithPost();
  const chat = await createDirectChat(member);
  await chat.sendMessage(MESSAGE_TEXT);
  await deleteAllEvents();
  const event = await createTestEvent({ startsAt: Date.now() });
  return { member, author, post, chat, event };
}

export function openTab(page: Page, name: 'Feed' | 'Chats' | 'Events') {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export async function openChat(page: Page) {
  await openTab(page, 'Chats');
  await getChatRow(page, 'Ada Sample').click();
  await expect(getMessage(page, MESSAGE_TEXT)).toBeVisible();
}

/** Expects the content in Feed, Events and the chat, and leaves the chat open. */
export async function expectContent(
  page: Page,
  { post, event }: Awaited<ReturnType<typeof createMemberWithContent>>,
) {
  await expect(getArticle(page, post.text)).toBeVisible();
  await openTab(page, 'Events');
  await expect(page.getByRole('button', { name: event.title })).toBeVisible();
  await openChat(page);
}

/** Starts the app again with its stored session and data. */
export function restartApp(page: Page) {
  return page.goto('/');
}
