import { LAYOUT } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Inline } from '../layout/Stack';
import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  /** A count such as "2 of 5". */
  detail?: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function SectionLabel({ title, detail, actionLabel, onAction }: SectionLabelProps) {
  return (
    <Inline justify="space-between" style={{ paddingHorizontal: 4, marginTop: 4, zIndex: 1 }}>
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
            marginVertical: -14,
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
