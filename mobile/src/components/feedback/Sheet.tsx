import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { LAYOUT, useTheme } from '../../theme';
import { FontScaleLimit } from '../content/FontScaleLimit';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Inline, Stack } from '../layout/Stack';
import { Overlay } from './overlays';

const Surface = styled.View<{ $bottomInset: number }>`
  flex-shrink: 1;
  align-self: center;
  width: 100%;
  max-width: ${LAYOUT.maxContentWidth}px;
  padding-bottom: ${({ $bottomInset }) => $bottomInset + LAYOUT.gutter}px;
  border-top-left-radius: ${({ theme }) => theme.radii.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  /** Buttons pinned below the scrolling content. */
  footer?: ReactNode;
}

export function Sheet({ isVisible, title, message, onClose, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Unmounting skips the exit animation, during which the modal would swallow taps.
  if (!isVisible) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + 28 }]}
      >
        <Surface $bottomInset={insets.bottom}>
          <Inline
            justify="space-between"
            style={{ paddingLeft: 20, paddingRight: 8, paddingTop: 12 }}
          >
            <FontScaleLimit>
              <Text variant="heading" role="heading" aria-level={2} style={{ paddingVertical: 8 }}>
                {title}
              </Text>
            </FontScaleLimit>
            <IconButton icon="x" label={t('components.close')} onPress={onClose} />
          </Inline>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: 12, paddingHorizontal: 20, paddingVertical: 4 }}
          >
            {!!message && <Text color="textSecondary">{message}</Text>}
            {children}
          </ScrollView>
          {!!footer && (
            <Stack gap={8} style={{ paddingHorizontal: 20, paddingTop: 16 }}>
              <FontScaleLimit>{footer}</FontScaleLimit>
            </Stack>
          )}
        </Surface>
      </KeyboardAvoidingView>
      {/* Last in order, so that the initial focus goes to the sheet. */}
      <Pressable
        onPress={() => onClose()}
        aria-hidden
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, zIndex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
