import styled from 'styled-components/native';
import { Icon, Spinner, Text, useAnnouncement } from '../../../components';

// Opaque, so that a frozen frame is never taken for live video.
const Surface = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 20px;
  background-color: ${({ theme }) => theme.colors.videoHighlight};
`;

export function VideoNotice({ message, isPending }: { message: string; isPending?: boolean }) {
  useAnnouncement(message);
  return (
    <Surface role="status">
      {isPending ? (
        <Spinner size="large" color="onVideo" />
      ) : (
        <Icon name="video-off" size={32} color="onVideo" />
      )}
      <Text color="onVideo" align="center">
        {message}
      </Text>
    </Surface>
  );
}
