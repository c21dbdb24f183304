import account from "./ko/account.json";
import badges from "./ko/badges.json";
import common from "./ko/common.json";
import digest from "./ko/digest.json";
import goal from "./ko/goal.json";
import groups from "./ko/groups.json";
import health from "./ko/health.json";
import history from "./ko/history.json";
import onboarding from "./ko/onboarding.json";
import settings from "./ko/settings.json";
import sound from "./ko/sound.json";
import today from "./ko/today.json";
import transfer from "./ko/transfer.json";
import verse from "./ko/verse.json";
import watch from "./ko/watch.json";

export const ko = {
  account,
  badges,
  common,
  digest,
  transfer,
  goal,
  groups,
  health,
  history,
  onboarding,
  settings,
  sound,
  today,
  verse,
  watch,
};
