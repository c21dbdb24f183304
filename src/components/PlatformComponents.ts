import type { LocalDate } from "@hapjang/contracts/primitives";
import { type ComponentType, createContext, useContext } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export interface GradientProps {
  colors: string[];
  /** One position in [0, 1] for each colour. */
  locations?: number[];
  /** Fractions of the view's size. The default runs from top to bottom. */
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
}

/** A dialog that is open while it is mounted. */
export interface DatePickerProps {
  title: string;
  mode: "date" | "time";
  /** A `LocalDate` or a `LocalTime`, as `mode` says. */
  value: string;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onConfirm(value: string): void;
  onDismiss(): void;
}

/** The components that need native code. An entry point hands them to `App`. */
export interface PlatformComponents {
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const PlatformComponentsContext = createContext<PlatformComponents | null>(null);

export function usePlatformComponents(): PlatformComponents {
  const components = useContext(PlatformComponentsContext);
  if (!components) {
    throw new Error("usePlatformComponents must be called under PlatformComponentsContext");
  }
  return components;
}
