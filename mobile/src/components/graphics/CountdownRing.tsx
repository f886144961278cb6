import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Easing, useDerivedValue, withTiming } from 'react-native-reanimated';
import { TONES, type Tone } from '../../theme';
import { Text } from '../content/Text';
import { Stack } from '../layout/Stack';
import { ProgressRing } from './ProgressRing';

interface CountdownRingProps {
  remainingSec: number;
  totalSec: number;
  tone?: Tone;
  size?: number;
}

export function CountdownRing({
  remainingSec,
  totalSec,
  tone = 'primary',
  size = 140,
}: CountdownRingProps) {
  const { t } = useTranslation();
  // The estimate of server time lags by the response latency.
  const shownSec = Math.min(remainingSec, totalSec);
  const fontSize = Math.round(size * (totalSec < 100 ? 0.37 : 0.32));
  const fraction = shownSec / Math.max(1, totalSec);
  const progress = useDerivedValue(() =>
    withTiming(fraction, { duration: 300, easing: Easing.out(Easing.quad) }),
  );
  return (
    <View
      accessible
      role="timer"
      aria-label={t('components.secondsLeft', { count: shownSec })}
      style={{ alignSelf: 'center' }}
    >
      <ProgressRing
        progress={progress}
        size={size}
        strokeWidth={Math.round(size / 14)}
        color={TONES[tone].foreground}
        trackOpacity={0.14}
      />
      <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Text
          variant="display"
          style={{
            fontSize,
            lineHeight: Math.round(fontSize * 1.2),
            fontVariant: ['tabular-nums'],
          }}
        >
          {shownSec}
        </Text>
      </Stack>
    </View>
  );
}
