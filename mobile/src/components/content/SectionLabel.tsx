import { LAYOUT } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Inline } from '../layout/Stack';
import { useIsLargeText } from '../layout/useIsLargeText';
import { Text } from './Text';

const TEXT_INSET_DP = 4;

interface SectionLabelProps {
  title: string;
  /** A count such as "2 of 5". */
  detail?: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function SectionLabel({ title, detail, actionLabel, onAction }: SectionLabelProps) {
  const isLargeText = useIsLargeText();
  return (
    <Inline
      justify="space-between"
      gap={0}
      isWrapping
      style={{ columnGap: 12, paddingHorizontal: TEXT_INSET_DP, marginTop: 4, marginBottom: -4 }}
    >
      <Text variant="label" role="heading" aria-level={2}>
        {title}
      </Text>
      {!!detail && <Text variant="caption">{detail}</Text>}
      {!!actionLabel && (
        <Touchable
          onPress={onAction}
          style={{
            minHeight: LAYOUT.minTargetSize,
            minWidth: LAYOUT.minTargetSize,
            // The touch target overlaps the surrounding gaps, which keeps the spacing equal.
            marginVertical: isLargeText ? -4 : -16,
            alignItems: 'flex-end',
            justifyContent: 'center',
          }}
        >
          <Text variant="secondaryStrong" color="primary">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </Inline>
  );
}

/** Explains the section above it. */
export function SectionNote({ text }: { text: string }) {
  return (
    <Text variant="secondary" style={{ paddingHorizontal: TEXT_INSET_DP, marginTop: -4 }}>
      {text}
    </Text>
  );
}
