import { without } from "es-toolkit/array";
import { useAtom, useAtomValue } from "jotai";
import { atom } from "jotai/vanilla";
import { type ReactNode, useEffect, useId } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

/** The topmost modal is last. */
const openModalIdsAtom = atom<string[]>([]);

/** Paper leaves whatever is under a portal reachable by VoiceOver and TalkBack. */
function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  return (
    <View
      // Otherwise a change of `isCovered` would move the children to another native view.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

/** Hides `children` from screen readers while any `ModalPortal` is mounted. */
export function ModalBackground({ children }: { children: ReactNode }) {
  const openModalIds = useAtomValue(openModalIdsAtom);
  return <Layer isCovered={openModalIds.length > 0}>{children}</Layer>;
}

/**
 * Renders `children` over the whole app. They receive new props one commit late, so a text field
 * must subscribe to its value inside the portal: a stale `value` breaks Hangul composition.
 */
export function ModalPortal({ children }: { children: ReactNode }) {
  const modalId = useId();
  const [openModalIds, setOpenModalIds] = useAtom(openModalIdsAtom);

  useEffect(() => {
    // `KeyboardAvoidingView` ignores a keyboard that was open before it mounted.
    Keyboard.dismiss();
    setOpenModalIds((ids) => [...ids, modalId]);
    return () => setOpenModalIds((ids) => without(ids, modalId));
  }, [modalId, setOpenModalIds]);

  return (
    <Portal>
      <Layer isCovered={openModalIds.slice(0, -1).includes(modalId)}>{children}</Layer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
