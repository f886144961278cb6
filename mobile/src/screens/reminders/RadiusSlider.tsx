import Slider from '@react-native-community/slider';
import { HOME_RADIUS_M } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { LAYOUT, useTheme } from '../../theme';
import { useDistanceFormatter } from '../map/useDistanceFormatter';

/** Roughly logarithmic, since most homes need a small radius. */
const RADIUS_STEPS_M = [
  HOME_RADIUS_M.min,
  125,
  150,
  200,
  250,
  300,
  400,
  500,
  600,
  800,
  1000,
  1250,
  1500,
  HOME_RADIUS_M.max,
];

interface RadiusSliderProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export function RadiusSlider({ radiusM, onChange }: RadiusSliderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDistance = useDistanceFormatter();
  // Steps count from 1, because Slider treats a value of 0 as absent.
  const stepNumber = RADIUS_STEPS_M.findIndex((stepM) => stepM >= radiusM) + 1;
  return (
    <Slider
      aria-label={t('reminders.home.radius')}
      aria-valuemin={HOME_RADIUS_M.min}
      aria-valuemax={HOME_RADIUS_M.max}
      aria-valuenow={radiusM}
      aria-valuetext={formatDistance(radiusM)}
      minimumValue={1}
      maximumValue={RADIUS_STEPS_M.length}
      step={1}
      value={stepNumber}
      onValueChange={(value) => {
        if (value !== stepNumber) onChange(RADIUS_STEPS_M[value - 1] ?? radiusM);
      }}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.primary}
      style={{ height: LAYOUT.minTargetSize, marginVertical: -10 }}
    />
  );
}
