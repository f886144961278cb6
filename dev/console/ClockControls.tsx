import type { SendAction } from './controlClient';

const SECONDS_BY_LABEL = { '15 s': 15, '90 s': 90, '5 min': 300, '30 min': 1800 };

export function ClockControls({ sendAction }: { sendAction: SendAction }) {
  return (
    <section aria-label="Clock">
      <h2>Clock</h2>
      <div className="row">
        {Object.entries(SECONDS_BY_LABEL).map(([label, seconds]) => (
          <button key={label} onClick={() => sendAction('/clock/advance', { seconds })}>
            Advance {label}
          </button>
        ))}
      </div>
    </section>
  );
}
