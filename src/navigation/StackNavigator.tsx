import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";

import { userSettingsAtom } from "../atoms/preferenceAtoms";
import { AccountScreen } from "../features/account/screens/AccountScreen";
import { PracticeGoalEditorScreen } from "../features/goal/screens/PracticeGoalEditorScreen";
import { PracticeGoalScreen } from "../features/goal/screens/PracticeGoalScreen";
import { BlockedMembersScreen } from "../features/groups/screens/BlockedMembersScreen";
import { GroupDetailScreen } from "../features/groups/screens/GroupDetailScreen";
import { HealthScreen } from "../features/health/screens/HealthScreen";
import { AddSessionScreen } from "../features/history/screens/AddSessionScreen";
import { SessionDetailScreen } from "../features/history/screens/SessionDetailScreen";
import { GuideScreen } from "../features/onboarding/screens/GuideScreen";
import { WelcomeScreen } from "../features/onboarding/screens/WelcomeScreen";
import { AboutScreen } from "../features/settings/screens/AboutScreen";
import { CalibrationProfilesScreen } from "../features/settings/screens/CalibrationProfilesScreen";
import { CommunityRulesScreen } from "../features/settings/screens/CommunityRulesScreen";
import { CueRulesScreen } from "../features/settings/screens/CueRulesScreen";
import { LicenceDetailScreen } from "../features/settings/screens/LicenceDetailScreen";
import { LicencesScreen } from "../features/settings/screens/LicencesScreen";
import { NotificationsScreen } from "../features/settings/screens/NotificationsScreen";
import { PrivacyScreen } from "../features/settings/screens/PrivacyScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { DataTransferScreen } from "../features/transfer/screens/DataTransferScreen";
import { PersonalVerseEditorScreen } from "../features/verse/screens/PersonalVerseEditorScreen";
import { VerseCalendarScreen } from "../features/verse/screens/VerseCalendarScreen";
import { VerseScreen } from "../features/verse/screens/VerseScreen";
import type { StackRoutes } from "../models/routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

export function StackNavigator() {
  const { hasCompletedOnboarding } = useAtomValue(userSettingsAtom);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasCompletedOnboarding ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
          <Stack.Screen name="AddSession" component={AddSessionScreen} />
          <Stack.Screen name="Health" component={HealthScreen} />
          <Stack.Screen name="PracticeGoal" component={PracticeGoalScreen} />
          <Stack.Screen name="PracticeGoalEditor" component={PracticeGoalEditorScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="CueRules" component={CueRulesScreen} />
          <Stack.Screen name="CalibrationProfiles" component={CalibrationProfilesScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
          <Stack.Screen name="LicenceDetail" component={LicenceDetailScreen} />
          <Stack.Screen name="Verse" component={VerseScreen} />
          <Stack.Screen name="VerseCalendar" component={VerseCalendarScreen} />
          <Stack.Screen name="PersonalVerseEditor" component={PersonalVerseEditorScreen} />
          <Stack.Screen name="DataTransfer" component={DataTransferScreen} />
          <Stack.Screen
            name="GroupDetail"
            component={GroupDetailScreen}
            getId={({ params }) => params.groupId}
          />
          <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {/* The key removes the guide from the stack when the first run ends. */}
      <Stack.Screen
        name="Guide"
        component={GuideScreen}
        navigationKey={hasCompletedOnboarding ? "app" : "firstRun"}
      />
    </Stack.Navigator>
  );
}
