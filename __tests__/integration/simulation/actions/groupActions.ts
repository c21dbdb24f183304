import { groupServicesAtom } from "../../../../src/features/groups/atoms";
import { findJoinableGroup } from "../../../support/groupServer";
import { formatDate } from "../model";
import type { World } from "../world/createWorld";

export async function joinGroup({ phone, server }: World) {
  const group = await findJoinableGroup(server, "daily-any");
  await phone.openApp((store) => store.get(groupServicesAtom).actions.joinGroup(group, "Pine"));
}

export async function bowAsSecondMember({ clock, model, random, secondMember }: World) {
  const { timeZone, bowCountByDate } = model.secondMember;
  const date = formatDate(clock.getNowMs(), timeZone);
  bowCountByDate[date] = (bowCountByDate[date] ?? 0) + random.drawInteger(1, 108);
  await secondMember.sendProgress({ bowCount: bowCountByDate[date] }, date);
}
