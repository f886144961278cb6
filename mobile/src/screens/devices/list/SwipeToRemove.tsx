import { useRef, type PropsWithChildren } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled from 'styled-components/native';
import { IconBadge } from '../../../components';
import { useTheme } from '../../../theme';

const Action = styled.View`
  width: 72px;
  align-items: flex-end;
  justify-content: center;
`;

// Screen reader users remove a device from its detail screen.
function renderAction() {
  return (
    <Action aria-hidden>
      <IconBadge icon="trash-2" tone="error" size={48} />
    </Action>
  );
}

interface SwipeToRemoveProps extends PropsWithChildren {
  onRemove: () => void;
  onSwipeChange: (isSwiping: boolean) => void;
}

/** Calls `onRemove` when the row has been swiped to the left, and slides the row back. */
export function SwipeToRemove({ onRemove, onSwipeChange, children }: SwipeToRemoveProps) {
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderAction}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      onSwipeableOpenStartDrag={() => onSwipeChange(true)}
      onSwipeableClose={() => onSwipeChange(false)}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onRemove();
      }}
    >
      {children}
    </Swipeable>
  );
}
