import { useState, type ComponentProps } from 'react';
import { ConfirmationSheet, Row } from '../../components';
import { useFormatters } from '../../hooks';

interface ConfirmedActionRowProps extends Omit<ComponentProps<typeof Row>, 'onPress'> {
  question: string;
  message: string;
  /** Defaults to `title`. */
  confirmLabel?: string;
  /** A rejection is shown in the sheet, which stays open. */
  onConfirm: () => Promise<unknown>;
}

/** A row whose action runs after a confirmation. */
export function ConfirmedActionRow({
  question,
  message,
  confirmLabel,
  onConfirm,
  ...rowProps
}: ConfirmedActionRowProps) {
  const { formatError } = useFormatters();
  const [sheet, setSheet] = useState<{ isPending?: boolean; error?: string } | null>(null);

  async function runAction(): Promise<void> {
    setSheet({ isPending: true });
    try {
      await onConfirm();
      setSheet(null);
    } catch (error) {
      setSheet({ error: formatError(error) });
    }
  }

  return (
    <>
      <Row hasChevron={false} {...rowProps} onPress={() => setSheet({})} />
      <ConfirmationSheet
        {...sheet}
        isVisible={sheet !== null}
        title={question}
        message={message}
        confirmLabel={confirmLabel ?? rowProps.title}
        isDestructive={rowProps.isDestructive}
        onConfirm={runAction}
        onClose={() => setSheet(null)}
      />
    </>
  );
}
