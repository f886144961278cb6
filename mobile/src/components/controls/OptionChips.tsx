import styled from 'styled-components/native';
import { LAYOUT } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { FieldFrame, type FieldFrameProps } from '../fields/FieldFrame';
import { Inline } from '../layout/Stack';
import { Touchable } from './Touchable';

const Capsule = styled.View<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: ${LAYOUT.minTargetSize}px;
  min-height: ${LAYOUT.minTargetSize - 8}px;
  margin: 4px 0;
  padding: 6px 14px;
  border-radius: ${({ theme }) => theme.radii.button}px;
  border: 1.5px solid
    ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'border']};
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'surface']};
`;

interface ChipContent {
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

interface ChipProps extends ChipContent {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function Chip({
  label,
  icon,
  accessibilityLabel,
  role,
  isSelected,
  isDisabled,
  onPress,
}: ChipProps) {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={onPress}
      style={{ maxWidth: '100%' }}
    >
      <Capsule $isSelected={isSelected}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="secondaryStrong" color={color}>
          {label}
        </Text>
      </Capsule>
    </Touchable>
  );
}

export interface ChipGroupProps<Value, Selection> extends FieldFrameProps {
  options: readonly (ChipContent & { value: Value })[];
  value: Selection | undefined;
  onChange: (value: Selection) => void;
  isDisabled?: boolean;
}

/** Selects one of a few options. */
export function OptionChips<Value>({
  options,
  value,
  onChange,
  isDisabled,
  ...frameProps
}: ChipGroupProps<Value, Value>) {
  return (
    <FieldFrame {...frameProps}>
      <Inline
        role="radiogroup"
        aria-label={frameProps.label}
        gap={0}
        style={{ columnGap: 8 }}
        isWrapping
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            {...option}
            role="radio"
            isSelected={option.value === value}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}

/** Selects any number of options. `onChange` receives them in the order of `options`. */
export function MultiOptionChips<Value>({
  options,
  value = [],
  onChange,
  isDisabled,
  ...frameProps
}: ChipGroupProps<Value, Value[]>) {
  const toggleOption = (toggledValue: Value) =>
    onChange(
      options
        .map((option) => option.value)
        .filter((optionValue) => value.includes(optionValue) !== (optionValue === toggledValue)),
    );
  return (
    <FieldFrame {...frameProps}>
      <Inline
        role="group"
        aria-label={frameProps.label}
        gap={0}
        style={{ columnGap: 8 }}
        isWrapping
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            {...option}
            role="checkbox"
            isSelected={value.includes(option.value)}
            isDisabled={isDisabled}
            onPress={() => toggleOption(option.value)}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}
