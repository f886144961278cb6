import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Tone } from '../../theme';
import type { IconName } from '../content/Icon';
import { IconBadge } from '../content/IconBadge';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Stack } from '../layout/Stack';
import { useIsLargeText } from '../layout/useIsLargeText';
import { Spinner } from './Spinner';
import { useAnnouncement } from './useAnnouncement';

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 16px;
  padding: 20px 8px;
`;

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <Container role="status" aria-busy>
      <Spinner size="large" />
      <Text variant="secondary" align="center">
        {message ?? t('components.loading')}
      </Text>
    </Container>
  );
}

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  children,
}: EmptyStateProps) {
  const isLargeText = useIsLargeText();
  return (
    <Container>
      {!isLargeText && <IconBadge icon={icon} tone={tone} size={72} />}
      <Stack gap={8} style={{ maxWidth: '100%' }}>
        <Text variant="heading" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        {!!message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      <Stack gap={8} style={{ width: '100%', maxWidth: 320 }}>
        {!!actionLabel && onAction && <Button label={actionLabel} onPress={onAction} />}
        {children}
      </Stack>
    </Container>
  );
}

interface ErrorStateProps {
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      icon="alert-circle"
      tone="error"
      title={t('components.loadFailed')}
      message={message}
      actionLabel={t('components.retry')}
      onAction={onRetry}
    />
  );
}
