import { Switch } from "react-native-paper";

import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Omit<ListRowProps, "trailing"> {
  value: boolean;
  disabled?: boolean;
  onValueChange(value: boolean): void;
}

export function SwitchRow({ value, disabled, onValueChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // React Native's `Switch` ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={disabled}
          onValueChange={onValueChange}
        />
      }
    />
  );
}
