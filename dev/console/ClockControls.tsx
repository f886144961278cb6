import { useTransition } from 'react';
import type { SendAction } from './controlClient';

const SECONDS_BY_LABEL = { '15 s': 15, '90 s': 90, '5 min': 300, '30 min': 1800 };

export function ClockControls({ sendAction }: { sendAction: SendAction }) {
  // A long step takes seconds, because every heartbeat in it is processed.
  const [isAdvancing, startTransition] = useTransition();
  const advanceClock = (seconds: number) =>
    startTransition(async () => void (await sendAction('/clock/advance', { seconds })));
  return (
    <section aria-label="Clock">
      <h2>Clock</h2>
      <div className="row">
        {Object.entries(SECONDS_BY_LABEL).map(([label, seconds]) => (
          <button key={label} disabled={isAdvancing} onClick={() => advanceClock(seconds)}>
            Advance {label}
          </button>
        ))}
        {isAdvancing && <small role="status">Advancing…</small>}
      </div>
    </section>
  );
}
