import { createBlockEndpoint, deleteBlockEndpoint } from "@hapjang/contracts/api/blocks";
import { type GroupDetail, updateMembershipEndpoint } from "@hapjang/contracts/api/groups";
import type { MemberIdentity } from "@hapjang/contracts/api/members";
import { postNoteEndpoint } from "@hapjang/contracts/api/notes";
import { createReportEndpoint, type Report } from "@hapjang/contracts/api/reports";
import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { unionBy } from "es-toolkit/array";

import type { AccountSession } from "../../../core/api/accountSession";
import { hasErrorCode } from "../../../core/api/ApiError";
import type { Notifications } from "../../../core/platform/Notifications";
import type { DateTracker } from "../../../core/time/startDateTracker";
import { BLOCKED_MEMBERS_KEY, getGroupDetailKey, GROUP_DETAILS_KEY } from "./groupQueries";

export interface GroupDetailActionOptions {
  accountSession: AccountSession;
  dateTracker: DateTracker;
  notifications: Notifications;
  queryClient: QueryClient;
}

/** Each action updates the cached data itself, so that its result shows without a refetch. */
export function createGroupDetailActions({
  accountSession: { apiClient },
  dateTracker,
  notifications,
  queryClient,
}: GroupDetailActionOptions) {
  function updateDetails(
    queryKey: QueryKey,
    getChanges: (group: GroupDetail) => Partial<GroupDetail>,
  ) {
    queryClient.setQueriesData<GroupDetail>(
      { queryKey },
      (group) => group && { ...group, ...getChanges(group) },
    );
  }

  return {
    async postNote(groupId: string, text: string) {
      const queryKey = getGroupDetailKey(groupId);
      try {
        const note = await apiClient.sendRequest(postNoteEndpoint, {
          params: { id: groupId },
          body: { text },
        });
        updateDetails(queryKey, ({ notes }) => ({
          date: note.date,
          hasPostedNote: true,
          // The refetch after `note:new` may have added it already.
          notes: unionBy(notes, [note], ({ id }) => id),
        }));
      } catch (error) {
        if (hasErrorCode(error, "note_already_posted")) {
          updateDetails(queryKey, () => ({ date: dateTracker.getState(), hasPostedNote: true }));
        }
        throw error;
      }
    },

    async setMuted(groupId: string, isMuted: boolean) {
      await apiClient.sendRequest(updateMembershipEndpoint, {
        params: { id: groupId },
        body: { isMuted },
      });
      updateDetails(getGroupDetailKey(groupId), () => ({ isMuted }));
      if (!isMuted) {
        await notifications.requestPermission();
      }
    },

    /** Hides the member's notes before the server answers, and shows them again on failure. */
    async blockMember(uid: string) {
      await queryClient.cancelQueries({ queryKey: GROUP_DETAILS_KEY });
      const previousDetails = queryClient.getQueriesData({ queryKey: GROUP_DETAILS_KEY });
      updateDetails(GROUP_DETAILS_KEY, ({ members, notes }) => ({
        members: members.map((member) =>
          member.uid === uid ? { ...member, isBlocked: true } : member,
        ),
        notes: notes.filter((note) => note.uid !== uid),
      }));
      try {
        await apiClient.sendRequest(createBlockEndpoint, { body: { blockedUid: uid } });
      } catch (error) {
        previousDetails.forEach(([queryKey, group]) => queryClient.setQueryData(queryKey, group));
        throw error;
      }
    },

    async unblockMember(uid: string) {
      await apiClient.sendRequest(deleteBlockEndpoint, { params: { uid } });
      queryClient.setQueryData<MemberIdentity[]>(BLOCKED_MEMBERS_KEY, (members) =>
        members?.filter((member) => member.uid !== uid),
      );
    },

    sendReport: (report: Report) => apiClient.sendRequest(createReportEndpoint, { body: report }),
  };
}
