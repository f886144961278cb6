import { ARM_MODES, type ArmMode } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import {
  ARM_MODE_APPEARANCE,
  Icon,
  Spinner,
  Stack,
  Text,
  Touchable,
  useIsLargeText,
} from '../../components';

const Segment = styled.View<{ $isSelected: boolean; $isPending: boolean; $isRow: boolean }>`
  flex-grow: 1;
  flex-direction: ${({ $isRow }) => ($isRow ? 'row' : 'column')};
  align-items: center;
  justify-content: center;
  gap: ${({ $isRow }) => ($isRow ? 12 : 6)}px;
  min-height: ${({ $isRow }) => ($isRow ? 56 : 76)}px;
  padding: 8px 2px;
  border-radius: ${({ theme }) => theme.radii.tile}px;
  border: 1.5px solid
    ${({ theme, $isSelected, $isPending }) => theme.colors[$isSelected || $isPending ? 'primary' : 'background']};
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'background']};
`;

interface ModeSelectorProps {
  /** The mode that the backend has confirmed. */
  mode: ArmMode;
  pendingMode: ArmMode | null;
  isDisabled: boolean;
  onSelect: (mode: ArmMode) => void;
}

export function ModeSelector({ mode, pendingMode, isDisabled, onSelect }: ModeSelectorProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Stack
      role="radiogroup"
      aria-label={t('dashboard.armControl')}
      gap={8}
      style={{ flexDirection: isLargeText ? 'column' : 'row' }}
    >
      {ARM_MODES.map((option) => {
        const isSelected = option === mode;
        const isPending = option === pendingMode;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={t(`names.armModes.${option}`)}
            aria-checked={isSelected}
            aria-busy={isPending}
            // Disarming waits for no other command.
            disabled={isDisabled || (option !== 'disarmed' && pendingMode !== null)}
            onPress={() => onSelect(option)}
            style={!isLargeText && { flex: 1 }}
          >
            <Segment $isSelected={isSelected} $isPending={isPending} $isRow={isLargeText}>
              {isPending ? (
                <Spinner color={color} />
              ) : (
                <Icon name={ARM_MODE_APPEARANCE[option].icon} color={color} />
              )}
              <Text variant="bodyStrong" color={color} align="center" style={{ fontSize: 14 }}>
                {t(`names.armModes.${option}`)}
              </Text>
            </Segment>
          </Touchable>
        );
      })}
    </Stack>
  );
}
