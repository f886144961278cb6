import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { ConfirmationSheet, ProgressRing, Stack, Text, useAnnouncement } from '../../components';
import { useHoldGesture } from './useHoldGesture';

const BUTTON_SIZE_DP = 120;
const RING_SIZE_DP = 146;
const HALO_SIZE_DP = 172;

const Disc = styled.View<{ $size: number; $opacity: number }>`
  position: absolute;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  align-items: center;
  justify-content: center;
  opacity: ${({ $opacity }) => $opacity};
  background-color: ${({ theme }) => theme.colors.emergency};
`;

/** False for a press from a keyboard, a switch device or a screen reader. */
function isPointerPress({ nativeEvent }: GestureResponderEvent): boolean {
  return (
    !!nativeEvent.changedTouches || ('pointerType' in nativeEvent && !!nativeEvent.pointerType)
  );
}

interface EmergencyButtonProps {
  onTrigger: () => void;
  variant?: 'live' | 'practice';
}

/** Triggers after a full hold, or after a confirmation for a screen reader or keyboard. */
export function EmergencyButton({ onTrigger, variant = 'live' }: EmergencyButtonProps) {
  const { t } = useTranslation();
  const { gesture, phase, remainingSec, progress } = useHoldGesture(onTrigger);
  const [isConfirming, setIsConfirming] = useState(false);
  const isHolding = phase === 'holding';
  const hint = phase === 'cancelled' ? t('emergency.button.holdHint') : undefined;
  useAnnouncement(hint);

  return (
    <Stack gap={4} align="center">
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Pressable
          role="button"
          aria-label={t(`emergency.${variant}.buttonLabel`)}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={() => setIsConfirming(true)}
          // VoiceOver does not send `activate`; without this handler it simulates a short touch.
          onAccessibilityTap={() => setIsConfirming(true)}
          onPress={(event) => setIsConfirming(!isPointerPress(event))}
          style={styles.target}
        >
          <Disc $size={HALO_SIZE_DP} $opacity={0.08} />
          <Disc $size={RING_SIZE_DP + 4} $opacity={0.13} />
          <Disc $size={BUTTON_SIZE_DP + 14} $opacity={0.12} />
          <View style={styles.ring}>
            <ProgressRing progress={progress} size={RING_SIZE_DP} strokeWidth={8} color="error" />
          </View>
          <Disc $size={isHolding ? BUTTON_SIZE_DP - 4 : BUTTON_SIZE_DP} $opacity={1}>
            <Text variant="numeral" color="onAlarm">
              {isHolding ? remainingSec : 'SOS'}
            </Text>
            <Text variant="label" color="onAlarm" allowFontScaling={false}>
              {t(isHolding ? 'emergency.button.keepHolding' : 'emergency.button.hold')}
            </Text>
          </Disc>
        </Pressable>
      </GestureDetector>
      {!!hint && (
        <Text variant="secondary" align="center" role="status">
          {hint}
        </Text>
      )}
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t(`emergency.${variant}.confirmTitle`)}
        message={t(`emergency.${variant}.confirmMessage`)}
        confirmLabel={t(`emergency.${variant}.confirm`)}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          onTrigger();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  target: {
    width: HALO_SIZE_DP,
    height: HALO_SIZE_DP,
    borderRadius: HALO_SIZE_DP / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute' },
});
