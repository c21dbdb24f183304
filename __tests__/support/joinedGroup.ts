import { buildGroupDetail, buildGroupList, buildMember } from "../../dev/samples/buildGroups";
import { ACCOUNT } from "./groupScreens";
import { setUpFakeApi } from "./setUpFakeApi";

export const OWN_MEMBER = buildMember("Still Water", {
  uid: ACCOUNT.uid,
  streak: 0,
  metToday: false,
});
export const GROUP = buildGroupDetail([buildMember("Lotus"), OWN_MEMBER]);
export const DETAIL_ROUTE = `GET /groups/${GROUP.id}`;

/** Serves `GROUP` as the user's only group in each test. `setGroup` overrides its fields. */
export function setUpJoinedGroup() {
  const api = setUpFakeApi();

  function setGroup(fields = {}) {
    api.setResponse(DETAIL_ROUTE, { ...GROUP, ...fields });
  }

  beforeEach(() => {
    api.setResponse("GET /groups", buildGroupList({ joined: [GROUP] }));
    setGroup();
  });
  return { api, setGroup };
}
