import type { SimulatedSite } from '../controlApi';
import type { SendAction } from './controlClient';
import { ReadingCells } from './ReadingCells';

const REMOTE_KEY_LABELS = { disarmed: 'Disarm', home: 'Home', away: 'Away' };

interface ZoneRowProps {
  sensor: SimulatedSite['zones'][number];
  name: string;
  sendAction: SendAction;
}

export function ZoneRow({ sensor, name, sendAction }: ZoneRowProps) {
  const [triggerLabel, restoreLabel] =
    sensor.kind === 'door' ? ['Open', 'Close'] : ['Trigger', 'Restore'];
  return (
    <tr>
      <th scope="row">
        {name}{' '}
        {sensor.open && (
          <span className="pill warning">{sensor.kind === 'door' ? 'open' : 'active'}</span>
        )}
      </th>
      <ReadingCells
        deviceName={name}
        readings={sensor}
        onChange={(change) => sendAction('/readings', change)}
      />
      <td>
        <div className="row">
          {sensor.kind === 'remote' ? (
            Object.entries(REMOTE_KEY_LABELS).map(([mode, label]) => (
              <button key={mode} onClick={() => sendAction('/remote', { mode })}>
                {label}
              </button>
            ))
          ) : (
            <>
              {sensor.kind !== 'siren' && (
                <button className="primary" onClick={() => sendAction('/trigger')}>
                  {triggerLabel}
                </button>
              )}
              <button onClick={() => sendAction('/restore')}>{restoreLabel}</button>
              <button onClick={() => sendAction('/tamper')}>Tamper</button>
              <button
                aria-pressed={sensor.isMissing}
                onClick={() => sendAction('/missing', { isMissing: !sensor.isMissing })}
              >
                Missing
              </button>
            </>
          )}
        </div>
      </td>
    </tr>
  );
}
