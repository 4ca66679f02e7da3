import type { Group } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppList } from '../../../components/common/AppList';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { useMemberMenu } from '../../../components/groups/useMemberMenu';
import { useMemberActions } from '../../../hooks/groups/useMemberActions';
import { useMemberships } from '../../../hooks/groups/useMemberships';
import { BulkRequestActions } from './BulkRequestActions';
import { DeclineSheet } from './DeclineSheet';
import { RequestRow } from './RequestRow';

export function RequestsTab({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const requests = useMemberships({ groupId: group.id, status: 'pending' });
  const actions = useMemberActions(group);
  const menu = useMemberMenu(group);
  const [declinedIds, setDeclinedIds] = useState<string[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openDeclineSheet(memberIds: string[]): void {
    setDeclinedIds(memberIds);
    setIsSheetVisible(true);
  }

  return (
    <>
      <AsyncContent
        result={requests}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('groups.settings.requests.emptyTitle')}
            message={t(`groups.settings.requests.emptyMessages.${group.visibility}`)}
          />
        }
      >
        {(memberships) => (
          <AppList
            data={memberships}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={requests.loadMore}
            ListHeaderComponent={
              memberships.length === 1 ? null : (
                <BulkRequestActions group={group} onDecline={openDeclineSheet} />
              )
            }
            renderItem={({ item: request }) => (
              <RequestRow
                request={request}
                isBusy={actions.busyMemberIds.includes(request.memberId)}
                onDecide={(decision) =>
                  decision === 'approve'
                    ? actions.runAction(decision, request.memberId)
                    : openDeclineSheet([request.memberId])
                }
                renderMenuButton={menu.renderButton}
              />
            )}
          />
        )}
      </AsyncContent>
      {/* The key keeps a typed reason for the same applicants only. */}
      <DeclineSheet
        key={declinedIds.join()}
        groupId={group.id}
        memberIds={declinedIds}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
