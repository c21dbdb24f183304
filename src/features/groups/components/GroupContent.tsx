import type { GroupDetail } from "@hapjang/contracts/api/groups";
import type { Note } from "@hapjang/contracts/api/notes";
import { sortBy } from "es-toolkit/array";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { accountAtom } from "../../../atoms/accountAtoms";
import { todayAtom } from "../../../atoms/deviceAtoms";
import { ListCard } from "../../../components/ListCard";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { SectionHeading } from "../../../components/SectionHeading";
import { spacing } from "../../../theme/spacing";
import { AlertPermissionBanner } from "./AlertPermissionBanner";
import { GroupProgressCard } from "./GroupProgressCard";
import { GroupTerms } from "./GroupTerms";
import { MemberOptionsDialog } from "./MemberOptionsDialog";
import { MemberRow } from "./MemberRow";
import { NicknameResetRow } from "./NicknameResetRow";
import { NoteComposer } from "./NoteComposer";
import { NoteRow } from "./NoteRow";

export function GroupContent({ group, isOffline }: { group: GroupDetail; isOffline: boolean }) {
  const { t } = useTranslation();
  const ownUid = useAtomValue(accountAtom)?.uid;
  const today = useAtomValue(todayAtom);
  const [selection, setSelection] = useState<{ uid: string; note?: Note } | null>(null);
  const { memberCount, members, metCount, notes } = group;
  const sortedMembers = sortBy(members, [({ uid }) => (uid === ownUid ? 0 : 1)]);
  const selectedMember = members.find(({ uid }) => uid === selection?.uid);
  const isNicknameReset = members.some(({ uid, nickname }) => uid === ownUid && nickname === null);

  function selectMember(uid: string) {
    setSelection({ uid, note: notes.findLast((note) => note.uid === uid) });
  }

  return (
    <>
      <GroupProgressCard group={group} />
      {isNicknameReset && (
        <ListCard>
          <NicknameResetRow />
        </ListCard>
      )}

      {group.kind !== "silent" && (
        <>
          <SectionHeading>{t("groups.notes.title")}</SectionHeading>
          <ListCard>
            {notes.map((note) => (
              <NoteRow
                key={note.id}
                note={note}
                isOwn={note.uid === ownUid}
                onOpenOptions={() => setSelection({ uid: note.uid, note })}
              />
            ))}
            <NoteComposer
              groupId={group.id}
              hasPostedToday={group.hasPostedNote && group.date >= today}
              isOffline={isOffline}
            />
          </ListCard>
        </>
      )}

      <SectionHeading>{t("groups.members.title", { metCount, memberCount })}</SectionHeading>
      <ListCard>
        {sortedMembers.map((member) => (
          <MemberRow
            key={member.uid}
            member={member}
            isSelf={member.uid === ownUid}
            onOpenOptions={() => selectMember(member.uid)}
          />
        ))}
      </ListCard>

      <SectionHeading>{t("groups.terms.title")}</SectionHeading>
      <OutlinedCard contentStyle={styles.terms}>
        <GroupTerms group={group} />
      </OutlinedCard>
      {!group.isMuted && <AlertPermissionBanner />}

      {selectedMember && (
        <MemberOptionsDialog
          member={selectedMember}
          note={selection?.note}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.sm },
});
