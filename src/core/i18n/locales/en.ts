import account from "./en/account.json";
import badges from "./en/badges.json";
import common from "./en/common.json";
import digest from "./en/digest.json";
import goal from "./en/goal.json";
import groups from "./en/groups.json";
import health from "./en/health.json";
import history from "./en/history.json";
import onboarding from "./en/onboarding.json";
import settings from "./en/settings.json";
import sound from "./en/sound.json";
import today from "./en/today.json";
import transfer from "./en/transfer.json";
import verse from "./en/verse.json";
import watch from "./en/watch.json";

export const en = {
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
