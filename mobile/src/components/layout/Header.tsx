import type { ReactNode } from 'react';
import { Text } from '../content/Text';
import { Inline, Stack } from './Stack';

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  headerRight?: ReactNode;
}

export function Header({ title, subtitle, headerRight }: HeaderProps) {
  if (title === undefined) return null;
  return (
    <Inline>
      <Stack gap={4} isFlexible>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
      </Stack>
      {headerRight}
    </Inline>
  );
}
