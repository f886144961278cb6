import { use } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName, Theme } from '../../theme';
import { MaxFontScaleContext } from './FontScaleLimit';

interface TextStyle {
  size: number;
  lineHeight: number;
  font: keyof Theme['fonts'];
  color?: ColorName;
  letterSpacing?: number;
  isUppercase?: boolean;
  /** Defaults to 2. Larger styles scale less, so that a long word fits a 320 dp screen. */
  maxScale?: number;
}

const VARIANTS = {
  display: { size: 52, lineHeight: 60, font: 'extraBold', letterSpacing: -1, maxScale: 1 },
  numeral: { size: 30, lineHeight: 36, font: 'extraBold', maxScale: 1 },
  title: { size: 24, lineHeight: 30, font: 'extraBold', letterSpacing: -0.4, maxScale: 1.4 },
  heading: { size: 20, lineHeight: 26, font: 'extraBold', letterSpacing: -0.2, maxScale: 1.6 },
  button: { size: 16, lineHeight: 22, font: 'bold', maxScale: 1.7 },
  body: { size: 15, lineHeight: 21, font: 'regular', maxScale: 1.8 },
  bodyStrong: { size: 15, lineHeight: 21, font: 'semiBold', maxScale: 1.8 },
  secondary: { size: 13, lineHeight: 18, font: 'regular', color: 'textSecondary' },
  secondaryStrong: { size: 13, lineHeight: 18, font: 'semiBold' },
  caption: { size: 12, lineHeight: 16, font: 'medium', color: 'textSecondary' },
  captionStrong: { size: 12, lineHeight: 16, font: 'bold' },
  label: {
    size: 12,
    lineHeight: 16,
    font: 'bold',
    color: 'textSecondary',
    letterSpacing: 0.7,
    isUppercase: true,
    maxScale: 1.7,
  },
} satisfies Record<string, TextStyle>;

const StyledText = styled.Text<{ $style: TextStyle; $color: ColorName }>`
  color: ${({ theme, $color }) => theme.colors[$color]};
  font-family: ${({ theme, $style }) => theme.fonts[$style.font]};
  font-size: ${({ $style }) => $style.size}px;
  line-height: ${({ $style }) => $style.lineHeight}px;
  letter-spacing: ${({ $style }) => $style.letterSpacing ?? 0}px;
  text-transform: ${({ $style }) => ($style.isUppercase ? 'uppercase' : 'none')};
  flex-shrink: 1;
  min-width: 0;
  max-width: 100%;
`;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...textProps }: TextProps) {
  const textStyle: TextStyle = VARIANTS[variant];
  const maxScale = Math.min(textStyle.maxScale ?? 2, use(MaxFontScaleContext));
  return (
    <StyledText
      maxFontSizeMultiplier={maxScale}
      {...textProps}
      style={align ? [{ textAlign: align }, style] : style}
      $style={textStyle}
      $color={color ?? textStyle.color ?? 'text'}
    />
  );
}
