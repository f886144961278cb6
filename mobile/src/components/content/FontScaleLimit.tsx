import { createContext, type PropsWithChildren } from 'react';

export const MaxFontScaleContext = createContext(Infinity);

/** Limits the growth of text in headers, banners and footers, which would hide the content. */
export function FontScaleLimit({
  maxScale = 1.5,
  children,
}: PropsWithChildren<{ maxScale?: number }>) {
  return <MaxFontScaleContext value={maxScale}>{children}</MaxFontScaleContext>;
}
