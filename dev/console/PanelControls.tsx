import clsx from 'clsx';
import type { SimulatedSite } from '../controlApi';
import type { SendAction } from './controlClient';
import { ReadingCells } from './ReadingCells';
import { ZoneRow } from './ZoneRow';

export function PanelControls({
  site,
  sendAction,
}: {
  site: SimulatedSite;
  sendAction: SendAction;
}) {
  const { isConnected, isIgnoringCommands, isSirenOn, readings } = site;
  return (
    <section aria-label="Panel">
      <div className="row">
        <h2>Panel</h2>
        <code>{site.serial}</code>
        <span className={clsx('pill', isConnected ? 'success' : 'warning')}>
          {isConnected ? 'Connected' : 'Disconnected'}
        </span>
        <span className="pill">Mode: {site.armMode}</span>
        <span className={clsx('pill', isSirenOn && 'error')}>
          {isSirenOn ? 'Siren sounding' : 'Siren off'}
        </span>
      </div>
      <div className="row">
        <button onClick={() => sendAction(isConnected ? '/disconnect' : '/connect')}>
          {isConnected ? 'Disconnect' : 'Connect'}
        </button>
        <button
          aria-pressed={isIgnoringCommands}
          onClick={() => sendAction('/ignore-commands', { isIgnoring: !isIgnoringCommands })}
        >
          Ignore commands
        </button>
        {site.learnKind && (
          <button className="primary success" onClick={() => sendAction('/pair')}>
            Pair a new {site.learnKind} sensor
          </button>
        )}
      </div>
      <table>
        <thead>
          <tr>
            <th>Device</th>
            <th>Battery %</th>
            <th>Signal</th>
            <th>°C</th>
            <th>Actions</th>
          </tr>
        </thead>
        <tbody>
          <tr>
            <th scope="row">Panel</th>
            <ReadingCells
              deviceName="Panel"
              readings={readings}
              onChange={(change) => sendAction('/readings', change)}
            />
            <td>
              <button onClick={() => sendAction('/readings', { mains: !readings.mains })}>
                {readings.mains ? 'Cut mains' : 'Restore mains'}
              </button>
            </td>
          </tr>
          {site.zones.map((sensor) => (
            <ZoneRow
              key={sensor.zone}
              sensor={sensor}
              name={site.system?.nameByZone[sensor.zone] ?? sensor.zone}
              sendAction={(path, body) => sendAction(path, { ...body, zone: sensor.zone })}
            />
          ))}
        </tbody>
      </table>
    </section>
  );
}
