import {
  DAY_MS,
  getJoinOption,
  getRequestCooldownEnd,
  groupDetailsSchema,
  isSameGroupName,
  isRecentlyWidened,
  isVisibilityWidened,
  listRecentlyAppointedIds,
} from '@clubroom/domain';
import { buildGroup, buildMembership } from '../../builders/group';

const NOW_MS = Date.UTC(2027, 0, 7);

describe('isVisibilityWidened', () => {
  it.each([
    ['hidden', 'request', true],
    ['hidden', 'public', true],
    ['request', 'public', true],
    ['request', 'request', false],
    ['request', 'hidden', false],
    ['public', 'request', false],
    ['public', 'hidden', false],
  ] as const)('from %s to %s is %s', (from, to, expected) => {
    expect(isVisibilityWidened(from, to)).toBe(expected);
  });
});

describe('isRecentlyWidened', () => {
  it.each([
    [undefined, false],
    [null, false],
    [NOW_MS - 6 * DAY_MS, true],
    [NOW_MS - 7 * DAY_MS, false],
  ])('with visibilityWidenedAt %s is %s', (visibilityWidenedAt, expected) => {
    expect(isRecentlyWidened(buildGroup({ visibilityWidenedAt }), NOW_MS)).toBe(expected);
  });
});

describe('getRequestCooldownEnd', () => {
  const declined = buildMembership({ status: 'declined', declinedAt: NOW_MS });

  it('ends exactly 7 days after declinedAt', () => {
    expect(getRequestCooldownEnd(declined, NOW_MS + 7 * DAY_MS - 1)).toBe(NOW_MS + 7 * DAY_MS);
    expect(getRequestCooldownEnd(declined, NOW_MS + 7 * DAY_MS)).toBeNull();
  });

  it('is null without a declined request', () => {
    expect(getRequestCooldownEnd(null, NOW_MS)).toBeNull();
    expect(getRequestCooldownEnd(buildMembership({ status: 'pending' }), NOW_MS)).toBeNull();
  });
});

describe('getJoinOption', () => {
  it.each([
    ['public', null, 'join'],
    ['public', 'declined', 'join'],
    ['public', 'pending', 'join'],
    ['public', 'banned', 'banned'],
    ['request', null, 'request'],
    ['request', 'declined', 'cooldown'],
    ['request', 'pending', 'pending'],
    ['request', 'active', 'admitted'],
    ['request', 'banned', 'banned'],
  ] as const)('in a %s group with status %s is %s', (visibility, status, expectedType) => {
    const membership = status && buildMembership({ status, declinedAt: NOW_MS });
    expect(getJoinOption({ visibility }, membership, NOW_MS).type).toBe(expectedType);
  });

  it('offers no way into an archived group', () => {
    expect(getJoinOption(buildGroup({ archivedAt: NOW_MS }), null, NOW_MS).type).toBe('archived');
  });
});

describe('listRecentlyAppointedIds', () => {
  it.each([
    [undefined, []],
    [NOW_MS - 6 * DAY_MS, ['admin']],
    [NOW_MS - 7 * DAY_MS, []],
  ])('with adminAppointedAt %s is %j', (adminAppointedAt, expected) => {
    expect(
      listRecentlyAppointedIds({ appointedAdminIds: ['admin'], adminAppointedAt }, NOW_MS),
    ).toEqual(expected);
  });
});

describe('isSameGroupName', () => {
  it.each([
    ['Members’ Café', " members'  cafe\u0301 ", true],
    ['Book Circle', 'Book', false],
    ['Book Circle', '', false],
  ])('for %p typed as %p is %s', (groupName, typedName, expected) => {
    expect(isSameGroupName(groupName, typedName)).toBe(expected);
  });
});

describe('groupDetailsSchema', () => {
  const details = {
    name: '😀'.repeat(100),
    description: '😀'.repeat(2000),
    visibility: 'hidden',
    cover: null,
  };

  it('accepts text at the limits', () => {
    expect(groupDetailsSchema.parse(details)).toEqual(details);
  });

  it.each([
    ['name', 'A', 'too_short'],
    ['name', '😀'.repeat(101), 'too_long'],
    ['description', '😀'.repeat(2001), 'too_long'],
    ['visibility', undefined, 'visibility_required'],
  ])('rejects an invalid %s (case %#)', (field, value, expectedCode) => {
    const { error } = groupDetailsSchema.safeParse({ ...details, [field]: value });
    expect(error?.issues.map(({ message }) => message)).toEqual([expectedCode]);
  });
});
