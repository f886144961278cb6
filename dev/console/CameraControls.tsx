import { useControlList, type SendAction } from './controlClient';

interface SimulatedCamera {
  serial: string;
  isOnline: boolean;
  /** Null after the camera was deleted in the app. */
  device: { systemId: string; name: string } | null;
}

export function CameraControls({
  systemId,
  sendAction,
}: {
  systemId: string;
  sendAction: SendAction;
}) {
  const cameras = useControlList<SimulatedCamera>('/cameras').filter(
    ({ device }) => !device || device.systemId === systemId,
  );
  return (
    <section aria-label="Cameras">
      <h2>Cameras</h2>
      <div className="row">
        {cameras.map(({ serial, isOnline, device }) =>
          device ? (
            <button
              key={serial}
              onClick={() => sendAction(`/cameras/${serial}/${isOnline ? 'offline' : 'online'}`)}
            >
              {isOnline ? 'Unplug' : 'Plug in'} {device.name}
            </button>
          ) : (
            <button key={serial} onClick={() => sendAction('/cameras', { systemId, serial })}>
              Show the setup code to {serial}
            </button>
          ),
        )}
        <button onClick={() => sendAction('/cameras', { systemId })}>
          Show the setup code to a new camera
        </button>
      </div>
    </section>
  );
}
