import styled from 'styled-components/native';
import { LAYOUT } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { FieldFrame, type FieldFrameProps } from '../fields/FieldFrame';
import { HorizontalScroll } from '../layout/HorizontalScroll';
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

interface ChipListProps<Value> extends FieldFrameProps {
  options: readonly { value: Value; label: string; icon?: IconName; accessibilityLabel?: string }[];
  isDisabled?: boolean;
  /** Keeps the chips on one line, which scrolls across the screen's full width. */
  isScrollable?: boolean;
}

interface ChipSelection<Value> {
  role: 'radio' | 'checkbox';
  selectedValues: (Value | undefined)[];
  onPress: (value: Value) => void;
}

function ChipList<Value>({
  options,
  role,
  selectedValues,
  onPress,
  isDisabled,
  isScrollable,
  ...frameProps
}: ChipListProps<Value> & ChipSelection<Value>) {
  const chips = (
    <Inline
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={frameProps.label}
      gap={0}
      style={{ columnGap: 8 }}
      isWrapping={!isScrollable}
    >
      {options.map(({ value, label, icon, accessibilityLabel = label }) => {
        const isSelected = selectedValues.includes(value);
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={String(value)}
            role={role}
            aria-checked={isSelected}
            aria-label={accessibilityLabel}
            disabled={isDisabled}
            onPress={() => onPress(value)}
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
      })}
    </Inline>
  );
  return (
    <FieldFrame {...frameProps}>
      {isScrollable ? <HorizontalScroll>{chips}</HorizontalScroll> : chips}
    </FieldFrame>
  );
}

export interface ChipGroupProps<Value, Selection> extends ChipListProps<Value> {
  value: Selection | undefined;
  onChange: (value: Selection) => void;
}

/** Selects one of a few options. */
export function OptionChips<Value>({
  value,
  onChange,
  ...listProps
}: ChipGroupProps<Value, Value>) {
  return <ChipList {...listProps} role="radio" selectedValues={[value]} onPress={onChange} />;
}

/** Selects any number of options. `onChange` receives them in the order of `options`. */
export function MultiOptionChips<Value>({
  value = [],
  onChange,
  ...listProps
}: ChipGroupProps<Value, Value[]>) {
  const toggleOption = (toggledValue: Value) =>
    onChange(
      listProps.options
        .map((option) => option.value)
        .filter((optionValue) => value.includes(optionValue) !== (optionValue === toggledValue)),
    );
  return <ChipList {...listProps} role="checkbox" selectedValues={value} onPress={toggleOption} />;
}
