import type { ReactNode } from 'react';
import { Text } from '../content/Text';
import { Inline, Stack } from './Stack';
import { useIsLargeText } from './useIsLargeText';

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  headerRight?: ReactNode;
}

export function Header({ title, subtitle, headerRight }: HeaderProps) {
  const isLargeText = useIsLargeText();
  if (title === undefined) return null;
  const subtitleText = !!subtitle && <Text variant="secondary">{subtitle}</Text>;
  return (
    <Stack gap={4}>
      <Inline>
        <Stack gap={0} isFlexible>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {!isLargeText && subtitleText}
        </Stack>
        {headerRight}
      </Inline>
      {isLargeText && subtitleText}
    </Stack>
  );
}
