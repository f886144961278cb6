import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { LAYOUT, type ColorName } from '../../theme';
import { Text } from '../content/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Stack } from '../layout/Stack';

export interface FieldFrameProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  useAnnouncement(error);
  return (
    <Stack gap={4}>
      {!isLabelHidden && <Text variant="secondaryStrong">{label}</Text>}
      {children}
      {!!error && (
        <Text variant="secondary" color="error" role="alert">
          {error}
        </Text>
      )}
      {!error && !!hint && <Text variant="secondary">{hint}</Text>}
    </Stack>
  );
}

interface InputBoxProps {
  $hasError?: boolean;
  $isFocused?: boolean;
}

function getBorderColor({ $hasError, $isFocused }: InputBoxProps): ColorName {
  if ($hasError) return 'error';
  return $isFocused ? 'primary' : 'outline';
}

export const InputBox = styled.View<InputBoxProps>`
  flex-direction: row;
  align-items: center;
  min-height: ${LAYOUT.minTargetSize + 4}px;
  border-radius: ${({ theme }) => theme.radii.input}px;
  border: 1.5px solid ${(props) => props.theme.colors[getBorderColor(props)]};
  background-color: ${({ theme }) => theme.colors.surface};
`;
