import type { Member } from '@clubroom/domain';
import { act, screen } from '@testing-library/react-native';
import { membersApi } from '../../../src/api/members.api';
import { SoleAdminNotice } from '../../../src/screens/admin/ReportContentScreen/SoleAdminNotice';
import { buildLiveDataAction } from '../../builders/liveData';
import { buildDirectory, buildMember } from '../../builders/member';
import { buildServices } from '../../builders/services';
import { renderWithProviders } from '../../support/renderWithProviders';

const admin = buildMember({ displayName: 'Noor Example', badges: ['admin'] });
const secondAdmin = buildMember({ badges: ['admin'] });
const member = buildMember();

function renderNotice(author: Member, members: Member[]) {
  const { store } = renderWithProviders(<SoleAdminNotice authorId={author.id} />, {
    services: buildServices(),
  });
  act(
    () =>
      void store.dispatch(
        buildLiveDataAction(membersApi.endpoints.getDirectory, buildDirectory(members)),
      ),
  );
}

test('a report about the only active admin gives the support address', () => {
  renderNotice(admin, [admin, member, { ...secondAdmin, status: 'inactive' }]);
  expect(
    screen.getByText(/^Noor Example is the only admin.*support@example.org/),
  ).toBeOnTheScreen();
});

test.each([
  ['another member', member, [admin, member]],
  ['one of two admins', admin, [admin, secondAdmin]],
  ['the other of two admins', secondAdmin, [admin, secondAdmin]],
])('a report about %s has no notice', (_, author, members) => {
  renderNotice(author, members);
  expect(screen.queryByText(/only admin/)).toBeNull();
});
