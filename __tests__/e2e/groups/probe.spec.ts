import { range } from 'es-toolkit';
import { leaveGroup } from '../../../functions/src/groups/leaveGroup';
import { createTestGroup, createTestMember, functionsContext } from '../../support/admin';
import { expect, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import {
  chooseMemberAction,
  createNamedMembers,
  createUniqueName,
  getButton,
  getDialog,
  getRow,
  getTab,
  pickMember,
} from './groupSteps';

for (const variant of ['alone', 'removed'])
  test(variant, async ({ openApp }) => {
    const net: string[] = [];
    const [admin, member] = await createNamedMembers('Mei', 'Ben');
    const group = await createTestGroup({
      admins: [admin],
      members: variant === 'alone' ? [] : [member],
    });
    const page = await openApp(admin, {
      path: `/groups/${group.id}`,
      preparePage: async (p) => {
        p.on(
          'requestfinished',
          (r) =>
            r.url().includes('Listen') &&
            r.method() === 'GET' &&
            net.push('fin ' + (Date.now() % 1e6)),
        );
        p.on('requestfailed', (r) => net.push('fail ' + r.url().slice(0, 90)));
        await p.addInitScript(() => {
          const parse = JSON.parse;
          (globalThis as any).LOG = [];
          JSON.parse = (t, r) => {
            if (/targetChange|documentChange|documentDelete|"close"/.test(t))
              (globalThis as any).LOG.push(
                (Date.now() % 1e6) +
                  ' ' +
                  t
                    .replace(/\s+/g, '')
                    .replace(/"fields".*?"createTime"/g, '')
                    .replace(/projects.*?documents/g, '')
                    .replace(/"(resumeToken|readTime|message|updateTime)":"[^"]*"/g, '')
                    .slice(0, 260),
              );
            return parse(t, r);
          };
        });
      },
    });
    await getButton(page, 'Group settings').click();
    if (variant !== 'alone') {
      await chooseMemberAction(page, member, 'Remove from group');
      await getButton(page, 'Remove').click();
    }
    await getTab(page, 'Details').click();
    await getRow(page, 'Delete group').click();
    await page.getByRole('textbox', { name: 'Type the group’s name' }).fill(group.name);
    await getButton(page, 'Delete for good').click();
    await expect(page.getByText(`was deleted`)).toBeVisible();
    const ok = () =>
      expect(getButton(page, 'Discover groups'))
        .toBeVisible({ timeout: 5000 })
        .then(
          () => true,
          () => false,
        );
    const first = await ok();
    console.log(variant, first, (await page.evaluate<string[]>('LOG')).slice(-7).join('\n'));
    if (!first) {
      await getTab(page, 'Discover').click();
      await getTab(page, 'My groups').click();
      console.log(
        'after new target',
        await ok(),
        (await page.evaluate<string[]>('LOG')).slice(-12).join('\n'),
      );
    }
  });
