import type { LocalDate } from "@hapjang/contracts/primitives";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Today: undefined;
  History: undefined;
  Sounds: undefined;
  Badges: undefined;
  Groups: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Welcome: undefined;
  Guide: { initialStep: "pairing" } | undefined;
  SessionDetail: { sessionId: string };
  AddSession: { date: LocalDate };
  GroupDetail: { groupId: string };
  BlockedMembers: undefined;
  /** Without params it shows today's verse, and follows the date at midnight. */
  Verse: { date: LocalDate } | undefined;
  VerseCalendar: undefined;
  PersonalVerseEditor: { date: LocalDate };
  PracticeGoal: { goalId?: string } | undefined;
  PracticeGoalEditor: { goalId?: string } | undefined;
  Account: { closeAfterSignIn?: boolean } | undefined;
  Settings: undefined;
  CueRules: undefined;
  CalibrationProfiles: undefined;
  Health: undefined;
  Notifications: undefined;
  DataTransfer: undefined;
  Privacy: undefined;
  CommunityRules: undefined;
  About: undefined;
  Licences: undefined;
  LicenceDetail: { packageName: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
