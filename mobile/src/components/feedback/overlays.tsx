import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Modal, Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

interface OverlayHostProps {
  toast: ReactNode;
  /** Closes every open `Overlay` and dropdown menu. */
  shouldClose: boolean;
}

const OverlayContext = createContext<
  OverlayHostProps & { setOpenCount: (getCount: (count: number) => number) => void }
>({ toast: null, shouldClose: false, setOpenCount: () => {} });

/** Draws `toast` above `children`, or inside the open `Overlay`, which would cover it. */
export function OverlayHost({ toast, shouldClose, children }: PropsWithChildren<OverlayHostProps>) {
  const [openCount, setOpenCount] = useState(0);
  const value = useMemo(() => ({ toast, shouldClose, setOpenCount }), [toast, shouldClose]);
  return (
    <OverlayContext value={value}>
      {children}
      {openCount === 0 && toast}
    </OverlayContext>
  );
}

/** Calls `onClose` when the `OverlayHost` has `shouldClose`. */
export function useCloseRequest(onClose: () => void): void {
  const { shouldClose } = use(OverlayContext);
  const closeOverlay = useEffectEvent(onClose);
  useEffect(() => {
    if (shouldClose) closeOverlay();
  }, [shouldClose]);
}

interface OverlayProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/** A transparent native modal. iOS presents one at a time, so close one before opening another. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const { toast, setOpenCount } = use(OverlayContext);
  const [isAnimated, setIsAnimated] = useState(!useReducedMotion());
  useCloseRequest(onClose);

  useEffect(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={isAnimated ? 'fade' : 'none'}
      // iOS also animates the exit of an unmounted modal, and refuses to present another meanwhile.
      onShow={() => Platform.OS === 'ios' && setIsAnimated(false)}
      onRequestClose={onClose}
      aria-label={label}
    >
      <Portal.Host>{children}</Portal.Host>
      {toast}
    </Modal>
  );
}
