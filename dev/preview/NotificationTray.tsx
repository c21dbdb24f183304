import { Pressable, StyleSheet, Text, View } from "react-native";

import { useObservable } from "../../src/hooks/useObservable";
import { lightColors as colors } from "../../src/theme/colors";
import { fonts } from "../../src/theme/fonts";
import { spacing } from "../../src/theme/spacing";
import type { FakeServices } from "../fakes/createFakeServices";
import { ControlGroup } from "../watch/controls/ControlGroup";

export function NotificationTray({ services }: { services: FakeServices }) {
  const { notifications } = services;
  const permission = useObservable(notifications.permission);
  const shownNotifications = useObservable(notifications.shown);
  const [nextNotification] = useObservable(notifications.scheduled);
  const isForeground = useObservable(services.isForeground);

  return (
    <View style={styles.tray}>
      <ControlGroup
        title="Notifications"
        controls={[
          {
            label: permission === "granted" ? "Deny notifications" : "Grant notifications",
            icon: "bell-cog-outline",
            onPress: () =>
              notifications.permission.setState(permission === "granted" ? "denied" : "granted"),
          },
          {
            label: isForeground ? "Leave the app" : "Return to the app",
            icon: "cellphone-lock",
            onPress: () => services.isForeground.setState(!isForeground),
          },
          {
            label: "Deliver the next notification",
            icon: "bell-ring-outline",
            isDisabled: !nextNotification,
            onPress: () =>
              nextNotification &&
              notifications.deliverDueNotifications(nextNotification.deliveryMs),
          },
        ]}
      />
      {shownNotifications.map((notification) => (
        <Pressable
          key={notification.id}
          role="button"
          onPress={() => {
            services.isForeground.setState(true);
            notifications.tapNotification(notification);
          }}
          style={styles.notification}
        >
          <Text style={styles.title}>{notification.title}</Text>
          <Text style={styles.body}>{notification.body}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { gap: spacing.xxs },
  notification: {
    padding: spacing.sm,
    borderRadius: spacing.sm,
    backgroundColor: colors.inverseSurface,
  },
  title: { ...fonts.labelLarge, color: colors.inverseOnSurface },
  body: { ...fonts.bodySmall, color: colors.inverseOnSurface },
});
