import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";

import type { AppStore } from "../../src/atoms/serviceAtoms";
import { groupServicesAtom } from "../../src/features/groups/atoms";
import { useObservable } from "../../src/hooks/useObservable";
import { lightColors } from "../../src/theme/colors";
import { fonts } from "../../src/theme/fonts";
import { spacing } from "../../src/theme/spacing";
import type { FakePushGateway } from "../FakePushGateway";
import { type Control, ControlGroup } from "../watch/controls/ControlGroup";

interface GroupControlsProps {
  pushGateway: FakePushGateway;
  store: AppStore;
}

/** Acts on the group that was joined last. */
export function GroupControls({ pushGateway, store }: GroupControlsProps) {
  const group = useObservable(store.get(groupServicesAtom).listCache)?.joined.at(-1);
  const [resultMessage, setResultMessage] = useState("");

  async function actAsSampleMember(action: "bow" | "note") {
    try {
      const response = await fetch(`${import.meta.env.VITE_ISSUER_URL}/dev/groups/${action}`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ groupId: group?.id }),
      });
      setResultMessage((await response.json()).message);
    } catch (error) {
      setResultMessage(`POST /dev/groups/${action} failed: ${error}`);
    }
  }

  const controls: Control[] = [
    { label: "A member bows", icon: "hands-pray", onPress: () => actAsSampleMember("bow") },
    { label: "A member posts", icon: "message-outline", onPress: () => actAsSampleMember("note") },
    {
      label: "Sample met alert",
      icon: "bell-check-outline",
      onPress: () => group && pushGateway.fireSampleMemberMet(group),
    },
    {
      label: "Sample note alert",
      icon: "bell-outline",
      onPress: () => group && pushGateway.fireSampleNote(group),
    },
  ];

  return (
    <View style={styles.container}>
      <ControlGroup
        title={group ? "Group joined last" : "Groups (join one first)"}
        controls={controls.map((control) => ({ ...control, isDisabled: !group }))}
      />
      {resultMessage !== "" && (
        <Text role="status" style={styles.result}>
          {resultMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xxs },
  result: { ...fonts.bodySmall, color: lightColors.onSurfaceVariant },
});
