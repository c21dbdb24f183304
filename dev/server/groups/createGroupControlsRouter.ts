import { sample } from "es-toolkit";
import express, { Router } from "express";
import { z } from "zod";

import { createAuthSession } from "../../../server/src/auth/authSessions";
import type { ServerContext } from "../../../server/src/context";
import { MEMBERS_TODAY } from "../../../server/src/groups/sqlFragments";
import { SAMPLE_NOTES, SAMPLE_SUBJECT_PREFIX } from "./sampleData";
import { FULL_PRACTICE } from "./sampleProgress";

const controlRequestSchema = z.object({ groupId: z.uuid().optional() }).default({});

type ControlsContext = Pick<ServerContext, "pool" | "clock"> & { apiUrl: string };

interface SampleMember {
  uid: string;
  nickname: string;
  groupId: string;
  timeZone: string;
  today: string;
  bowCount: number;
  meditationMin: number;
  canPost: boolean;
}

/**
 * Returns the sample members of `groupId`, or without it those of the test logins' groups, the
 * most recently joined group first. Within a group, those who have not finished today come first.
 */
async function listSampleMembers(
  { pool, clock }: ControlsContext,
  groupId?: string,
): Promise<SampleMember[]> {
  const { rows } = await pool.query<SampleMember>(
    `WITH logins AS (
       SELECT group_id, max(join_order) AS join_order FROM memberships JOIN accounts USING (uid)
       WHERE NOT starts_with(subject, $2) GROUP BY group_id
     )
     SELECT members.uid, members.nickname, groups.id AS "groupId", time_zone AS "timeZone", today,
            coalesce(bow_count, 0) AS "bowCount", coalesce(meditation_min, 0) AS "meditationMin",
            kind <> 'silent' AND notes.id IS NULL AS "canPost"
     FROM groups
     CROSS JOIN LATERAL (${MEMBERS_TODAY}) AS members
     JOIN accounts ON accounts.uid = members.uid AND starts_with(subject, $2)
     LEFT JOIN logins ON logins.group_id = groups.id
     LEFT JOIN daily_progress ON (daily_progress.uid, daily_progress.date) = (members.uid, today)
     LEFT JOIN notes ON (notes.group_id, notes.uid, notes.date) = (groups.id, members.uid, today)
     WHERE coalesce(groups.id = $3, logins.group_id IS NOT NULL)
     ORDER BY logins.join_order DESC, is_met, amount`,
    [clock.now(), SAMPLE_SUBJECT_PREFIX, groupId],
  );
  return rows;
}

/** Calls the real API as `member`, so that the usual rules and events apply. */
async function sendAsMember(
  { pool, clock, apiUrl }: ControlsContext,
  member: SampleMember,
  { method, path, body }: { method: string; path: string; body: object },
): Promise<void> {
  const token = await createAuthSession(pool, member.uid, clock.now());
  const response = await fetch(apiUrl + path, {
    method,
    headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  }
}

/**
 * `POST /bow` and `POST /note` make a sample member act. Both take an optional `groupId`, and
 * answer `{ message }`, with status 409 when no member can act.
 */
export function createGroupControlsRouter(context: ControlsContext): Router {
  const router = Router().use(express.json());

  router.post("/bow", async (request, response) => {
    const controlRequest = controlRequestSchema.parse(request.body);
    const [member] = await listSampleMembers(context, controlRequest.groupId);
    if (!member) {
      response.status(409).json({ message: "Join a group with sample members first" });
      return;
    }
    const { nickname, timeZone, today } = member;
    const body = {
      bowCount: member.bowCount + FULL_PRACTICE.bowCount,
      meditationMin: member.meditationMin + FULL_PRACTICE.meditationMin,
      targetMet: true,
      timeZone,
    };
    await sendAsMember(context, member, { method: "PUT", path: `/progress/${today}`, body });
    response.json({ message: `${nickname} practised` });
  });

  router.post("/note", async (request, response) => {
    const controlRequest = controlRequestSchema.parse(request.body);
    const members = await listSampleMembers(context, controlRequest.groupId);
    const member = members.find(({ canPost }) => canPost);
    if (!member) {
      response.status(409).json({ message: "Join a group whose sample members can still post" });
      return;
    }
    const { groupId, nickname } = member;
    const body = { text: sample(SAMPLE_NOTES) };
    await sendAsMember(context, member, { method: "POST", path: `/groups/${groupId}/notes`, body });
    response.json({ message: `${nickname} posted a note` });
  });

  return router;
}
