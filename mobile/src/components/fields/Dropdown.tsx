import { clsx } from 'clsx';
import { forwardRef, useRef, type ReactNode } from 'react';
import { Keyboard, View, type PressableProps } from 'react-native';
import {
  Dropdown as PaperDropdown,
  type DropdownInputProps,
  type DropdownItemProps,
  type DropdownRef,
} from 'react-native-paper-dropdown';
import { LAYOUT, useTheme } from '../../theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { useCloseRequest } from '../feedback/overlays';
import { Inline } from '../layout/Stack';
import { FieldFrame, InputBox, type FieldFrameProps } from './FieldFrame';

// On the web, the library's menu focuses a button inside its anchor on mount, which scrolls the
// screen. So the anchor is a plain view, and the button is outside it.
const Anchor = forwardRef<View, PressableProps>(function Anchor({ onLayout, children }, _ref) {
  return <View onLayout={onLayout}>{children as ReactNode}</View>;
});

function SelectedOption({ selectedLabel, placeholder, error }: DropdownInputProps) {
  return (
    <InputBox $hasError={error}>
      <Inline
        justify="space-between"
        style={{ paddingHorizontal: 14, paddingVertical: 8 }}
        isFlexible
      >
        <Text color={selectedLabel ? 'text' : 'textSecondary'}>{selectedLabel ?? placeholder}</Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Inline>
    </InputBox>
  );
}

function MenuOption({ option, value, onSelect, toggleMenu }: DropdownItemProps) {
  const isSelected = option.value === value;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={option.label}
      onPress={() => {
        onSelect?.(option.value);
        toggleMenu();
      }}
    >
      <Inline
        justify="space-between"
        style={{ minHeight: LAYOUT.minTargetSize, paddingHorizontal: 16, paddingVertical: 8 }}
      >
        <Text variant={isSelected ? 'bodyStrong' : 'body'} color={isSelected ? 'primary' : 'text'}>
          {option.label}
        </Text>
        {isSelected && <Icon name="check" size={18} color="primary" />}
      </Inline>
    </Touchable>
  );
}

export interface DropdownProps<Value extends string> extends FieldFrameProps {
  options: readonly { label: string; value: Value }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  isDisabled?: boolean;
}

export function Dropdown<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  isDisabled,
  ...frameProps
}: DropdownProps<Value>) {
  const { colors, radii } = useTheme();
  const dropdownRef = useRef<DropdownRef>(null);
  useCloseRequest(() => dropdownRef.current?.blur());
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={clsx(`${frameProps.label}:`, selectedLabel ?? placeholder)}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          dropdownRef.current?.focus();
        }}
      >
        <PaperDropdown
          ref={dropdownRef}
          options={[...options]}
          value={value}
          onSelect={(selectedValue) => onChange(selectedValue as Value)}
          placeholder={placeholder}
          error={!!frameProps.error}
          hideMenuHeader
          Touchable={Anchor}
          CustomDropdownInput={SelectedOption}
          CustomDropdownItem={MenuOption}
          menuContentStyle={{
            backgroundColor: colors.surface,
            borderColor: colors.border,
            borderWidth: 1,
            borderRadius: radii.input,
          }}
        />
      </Touchable>
    </FieldFrame>
  );
}
