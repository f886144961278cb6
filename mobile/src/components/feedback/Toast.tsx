import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import type { Tone } from '../../theme';
import { FontScaleLimit } from '../content/FontScaleLimit';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { COLUMN_STYLE, useTabBarClearance } from '../layout/ScreenFrame';
import { ICON_BY_TONE } from './Banner';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 6000;

const Surface = styled.View`
  flex-direction: row;
  align-items: center;
  align-self: center;
  max-width: 100%;
  gap: 12px;
  padding: 12px 20px 12px 16px;
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme }) => theme.colors.text};
  box-shadow: 0 4px 16px rgba(12, 12, 24, 0.28);
`;

interface ToastProps {
  message: string;
  tone?: Tone;
  onDismiss: () => void;
}

/** A transient message above the tab bar. Touches pass through it to the controls below. */
export function Toast({ message, tone = 'neutral', onDismiss }: ToastProps) {
  const bottom = useTabBarClearance();
  const dismissToast = useEffectEvent(onDismiss);
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <View style={[COLUMN_STYLE, { position: 'absolute', bottom, pointerEvents: 'none' }]}>
      <Surface role="alert" testID="toast">
        <Icon name={ICON_BY_TONE[tone]} color="background" />
        <FontScaleLimit>
          <Text variant="bodyStrong" color="background">
            {message}
          </Text>
        </FontScaleLimit>
      </Surface>
    </View>
  );
}
