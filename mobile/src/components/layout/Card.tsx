import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { TONES, type Spacing, type Tone } from '../../theme';

const Surface = styled.View<{ $tone?: Tone; $gap: number; $verticalPadding: number }>`
  padding: ${({ $verticalPadding }) => $verticalPadding}px 16px;
  gap: ${({ $gap }) => $gap}px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  border: 1px solid
    ${({ theme, $tone }) => theme.colors[$tone ? TONES[$tone].background : 'border']};
  background-color: ${({ theme, $tone }) => theme.colors[$tone ? TONES[$tone].background : 'surface']};
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;

export function Card({ tone, gap = 12, ...viewProps }: ViewProps & { tone?: Tone; gap?: Spacing }) {
  return <Surface {...viewProps} $tone={tone} $gap={gap} $verticalPadding={16} />;
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ children, testID }: PropsWithChildren<{ testID?: string }>) {
  return (
    <Surface $gap={0} $verticalPadding={2} testID={testID}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Surface>
  );
}
