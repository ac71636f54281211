import { RowContent, rowStyle, type RowContentProps } from './Row';
import { Switch } from './Switch';
import { Touchable } from './Touchable';

export interface ToggleRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function ToggleRow({ value, onChange, disabled, ...text }: ToggleRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      feedback="dim"
      onPress={() => onChange(!value)}
      style={[rowStyle, disabled && { opacity: 0.5 }]}
    >
      <RowContent {...text} />
      <Switch on={value} />
    </Touchable>
  );
}
