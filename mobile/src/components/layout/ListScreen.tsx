import type { ReactElement, ReactNode } from 'react';
import { SectionList, View } from 'react-native';
import styled from 'styled-components/native';
import { SectionLabel } from '../content/SectionLabel';
import { Divider } from './Card';
import { Header, type HeaderProps } from './Header';
import { ScreenFrame, useContentStyle, type ScreenFrameProps } from './ScreenFrame';
import { Stack } from './Stack';

export interface ListSection<Item> {
  key: string;
  title?: string;
  data: readonly Item[];
}

interface ListScreenProps<Item> extends ScreenFrameProps, HeaderProps {
  sections: readonly ListSection<Item>[];
  renderItem: (item: Item) => ReactNode;
  /** Shown between the title and the first section. */
  children?: ReactNode;
  /** Shown when `sections` is empty. */
  emptyState?: ReactElement | null;
  /** Shown after the last section. */
  listFooter?: ReactElement | null;
  onEndReached?: () => void;
}

/** One row's slice of its section's card. */
const Cell = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  padding: 0 16px;
  background-color: ${({ theme }) => theme.colors.surface};
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-top-width: ${({ $isFirst }) => ($isFirst ? 1 : 0)}px;
  border-bottom-width: ${({ $isLast }) => ($isLast ? 1 : 0)}px;
  border-top-left-radius: ${({ theme, $isFirst }) => ($isFirst ? theme.radii.card : 0)}px;
  border-top-right-radius: ${({ theme, $isFirst }) => ($isFirst ? theme.radii.card : 0)}px;
  border-bottom-left-radius: ${({ theme, $isLast }) => ($isLast ? theme.radii.card : 0)}px;
  border-bottom-right-radius: ${({ theme, $isLast }) => ($isLast ? theme.radii.card : 0)}px;
`;

/** A screen with a virtualized list, in which each section looks like a `RowGroup`. */
export function ListScreen<Item extends { id: string }>({
  title,
  subtitle,
  headerRight,
  sections,
  renderItem,
  children,
  emptyState,
  listFooter,
  onEndReached,
  ...frameProps
}: ListScreenProps<Item>) {
  const contentStyle = useContentStyle(frameProps);
  return (
    <ScreenFrame {...frameProps}>
      <SectionList<Item, ListSection<Item>>
        tabIndex={0}
        sections={sections}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index, section }) => (
          <Cell $isFirst={index === 0} $isLast={index === section.data.length - 1}>
            {index > 0 && <Divider />}
            {renderItem(item)}
          </Cell>
        )}
        renderSectionHeader={({ section }) => (
          <View style={{ paddingTop: 12, paddingBottom: section.title ? 12 : 0 }}>
            {!!section.title && <SectionLabel title={section.title} />}
          </View>
        )}
        ListHeaderComponent={
          <Stack>
            <Header title={title} subtitle={subtitle} headerRight={headerRight} />
            {children}
          </Stack>
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={listFooter}
        ListFooterComponentStyle={{ paddingTop: 12 }}
        onEndReached={onEndReached}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
    </ScreenFrame>
  );
}
