import type { AppMessage } from '../appMessages';
import type { SimulatedSite } from '../controlApi';

/** About 5.5 km, which is outside the largest radius. */
const AWAY_OFFSET_DEG = 0.05;

type LocationAccessChange = Extract<AppMessage, { type: 'set_location_access' }>['access'];

function createLocationMessage(change: LocationAccessChange): AppMessage {
  return {
    type: 'set_location_access',
    access: { permission: 'always', isPrecise: true, areServicesEnabled: true, ...change },
  };
}

const MESSAGES_BY_SETTING: Record<string, Record<string, AppMessage>> = {
  Network: {
    Online: { type: 'set_connectivity', isConnected: true },
    Offline: { type: 'set_connectivity', isConnected: false },
  },
  Location: {
    Always: createLocationMessage({}),
    'While in use': createLocationMessage({ permission: 'foreground' }),
    Denied: createLocationMessage({ permission: 'denied' }),
    'Not asked': createLocationMessage({ permission: 'undetermined' }),
    Approximate: createLocationMessage({ isPrecise: false }),
    'Services off': createLocationMessage({ areServicesEnabled: false }),
  },
  Notifications: {
    Granted: { type: 'set_notification_permission', permission: 'granted' },
    Denied: { type: 'set_notification_permission', permission: 'denied' },
    'Not asked': { type: 'set_notification_permission', permission: 'undetermined' },
  },
  'Push registration': {
    Succeeds: { type: 'set_push_registration', isFailing: false },
    Fails: { type: 'set_push_registration', isFailing: true },
  },
  Camera: {
    Granted: { type: 'set_camera_permission', isGranted: true },
    Denied: { type: 'set_camera_permission', isGranted: false },
  },
};

interface PhoneControlsProps {
  site: SimulatedSite;
  sendAppMessage: (message: AppMessage) => void;
}

/** Drives the embedded app's fake platform services. */
export function PhoneControls({ site, sendAppMessage }: PhoneControlsProps) {
  const lat = site.system?.homeLat ?? null;
  const lng = site.system?.homeLng ?? null;
  return (
    <section aria-label="Phone">
      <h2>Phone</h2>
      <div className="row">
        {lat !== null && lng !== null && (
          <>
            <button
              onClick={() =>
                sendAppMessage({ type: 'move_phone', lat: lat - AWAY_OFFSET_DEG, lng })
              }
            >
              Leave the site
            </button>
            <button onClick={() => sendAppMessage({ type: 'move_phone', lat, lng })}>
              Return to the site
            </button>
          </>
        )}
        <button onClick={() => sendAppMessage({ type: 'scan_code', text: site.serial })}>
          Show the panel label to the scanner
        </button>
      </div>
      <div className="row">
        {Object.entries(MESSAGES_BY_SETTING).map(([setting, messages]) => (
          <select
            key={setting}
            aria-label={setting}
            defaultValue=""
            onChange={({ target }) => sendAppMessage(messages[target.value]!)}
          >
            <option value="" disabled>
              {setting}
            </option>
            {Object.keys(messages).map((label) => (
              <option key={label} value={label}>
                {setting}: {label}
              </option>
            ))}
          </select>
        ))}
      </div>
    </section>
  );
}
