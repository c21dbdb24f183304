import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";

export type IconName = MaterialDesignIconsIconName;

interface AppIconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** A decorative icon, hidden from screen readers. Paper draws its own icons with it too. */
export function AppIcon({ name, color, size = 24 }: AppIconProps) {
  return <MaterialDesignIcons aria-hidden name={name} color={color} size={size} />;
}
