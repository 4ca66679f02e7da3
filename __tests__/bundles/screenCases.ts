import { transformSync } from 'esbuild';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import vm from 'node:vm';
import { linkBaseUrl } from '../../config/production.sample.json';
import { common } from '../../src/i18n/en/common';
import type { RouteLayout } from '../../src/navigations/RouteLayout';
import { TAB_DEFINITIONS } from '../../src/navigations/tabDefinitions';
import {
  comment,
  event,
  group,
  invitingGroup,
  message,
  otherMember,
  ownMember,
  post,
} from './backend/sampleData';
import { createStub } from './runtime/createStub';

/** By route name. Each tab and each route with a link needs an entry. */
const EXPECTED_TEXTS: Record<string, string[]> = {
  Feed: [post.text, otherMember.displayName, 'Agenda.pdf'],
  PostDetail: [post.text, comment.text],
  Directory: ['All · 2', otherMember.displayName, 'Zürich'],
  MemberProfile: [otherMember.displayName, otherMember.bio],
  Groups: [group.name, '2 members'],
  Group: ['2 members', post.text],
  AcceptInvitation: [invitingGroup.name, ...invitingGroup.rules],
  Chats: [group.name, message.text],
  Conversation: [message.text, 'Agenda.pdf'],
  Events: [event.title],
  EventDetail: [event.title, event.description],
  OwnProfile: [ownMember.displayName, ownMember.bio],
};

/** Replaces `EXPECTED_TEXTS` offline, for a route that caches nothing. */
const OFFLINE_TEXTS: Record<string, string[]> = {
  AcceptInvitation: ['Connect to open this invitation'],
};

const LINK_PARAMETERS: Record<string, string> = {
  channelId: message.channelId,
  eventId: event.id,
  groupId: group.id,
  memberId: otherMember.id,
  messageId: message.id,
  postId: post.id,
  secret: randomUUID(),
};

/** Evaluates routes.ts with a stub for each import, because the screens do not load in Node. */
function readRouteLayouts(): Record<string, RouteLayout> {
  const source = readFileSync('src/navigations/routes.ts', 'utf8');
  const { code } = transformSync(source, { loader: 'ts', format: 'cjs' });
  const module = { exports: { routeDefinitions: {} } };
  vm.runInNewContext(code, { module, require: () => createStub({}) });
  return module.exports.routeDefinitions;
}

function getExpectedTexts(routeName: string) {
  const texts = EXPECTED_TEXTS[routeName];
  if (texts === undefined) throw new Error(`EXPECTED_TEXTS lacks routeName ${routeName}`);
  return texts;
}

function getLinkParameter(name: string) {
  const value = LINK_PARAMETERS[name];
  if (value === undefined) throw new Error(`LINK_PARAMETERS lacks name ${name}`);
  return value;
}

export const tabCases = TAB_DEFINITIONS.map(({ name, rootRouteName }) => ({
  label: common.tabs[name],
  expectedTexts: getExpectedTexts(rootRouteName),
}));

export const linkCases = Object.entries(readRouteLayouts()).flatMap(([routeName, { link }]) => {
  if (link === undefined) return [];
  const linkPath = link.path.replace(/:(\w+)\??/g, (_match, name) => getLinkParameter(name));
  return {
    routeName,
    url: `${linkBaseUrl}/${linkPath}`,
    expectedTexts: getExpectedTexts(routeName),
    offlineTexts: OFFLINE_TEXTS[routeName] ?? getExpectedTexts(routeName),
  };
});
