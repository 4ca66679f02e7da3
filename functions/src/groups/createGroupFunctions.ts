import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { createCallable } from '../core/createCallable';
import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';
import { createGroup } from './createGroup';
import { deleteGroup } from './deleteGroup';
import { deleteGroupContent, resumeGroupDeletions } from './deleteGroupContent';
import { joinGroup } from './joinGroup';
import { leaveGroup } from './leaveGroup';
import { manageGroupMembers } from './manageGroupMembers';
import { updateGroup } from './updateGroup';
import { withdrawGroupRequest } from './withdrawGroupRequest';

/** For work that grows with a group's requests or content. */
const LONG_RUNNING_OPTIONS = { timeoutSeconds: 540 };

export function createGroupFunctions(context: FunctionsContext): FunctionExports {
  return {
    createGroup: createCallable(context, 'createGroup', createGroup),
    updateGroup: createCallable(context, 'updateGroup', updateGroup, LONG_RUNNING_OPTIONS),
    deleteGroup: createCallable(context, 'deleteGroup', deleteGroup),
    joinGroup: createCallable(context, 'joinGroup', joinGroup),
    withdrawGroupRequest: createCallable(context, 'withdrawGroupRequest', withdrawGroupRequest),
    leaveGroup: createCallable(context, 'leaveGroup', leaveGroup),
    manageGroupMembers: createCallable(context, 'manageGroupMembers', manageGroupMembers),
    onGroupDeletionCreated: onDocumentCreated(
      { document: 'groupDeletions/{groupId}', ...LONG_RUNNING_OPTIONS },
      ({ params }) => deleteGroupContent(context, params.groupId),
    ),
    resumeGroupDeletions: onSchedule(
      { schedule: 'every 60 minutes', ...LONG_RUNNING_OPTIONS },
      () => resumeGroupDeletions(context),
    ),
  };
}
