import { useRef, useState } from 'react';
import type { AppMessage } from '../appMessages';
import type { SimulatedSite } from '../controlApi';
import { AppFrame } from './AppFrame';
import { CameraControls } from './CameraControls';
import { ClockControls } from './ClockControls';
import { postControlRequest, useControlList } from './controlClient';
import { LoginList } from './LoginList';
import { MessageList } from './MessageList';
import { PanelControls } from './PanelControls';
import { PhoneControls } from './PhoneControls';

export function ConsolePage({ appUrl }: { appUrl: string | null }) {
  const sites = useControlList<SimulatedSite>('/simulators');
  const [selectedSerial, setSelectedSerial] = useState<string>();
  const [errorMessage, setErrorMessage] = useState('');
  const appFrame = useRef<HTMLIFrameElement>(null);
  const site = sites.find(({ serial }) => serial === selectedSerial) ?? sites[0];

  function sendAction<Result>(path: string, body?: object) {
    setErrorMessage('');
    return postControlRequest<Result>(path, body).catch((error: Error) =>
      setErrorMessage(error.message),
    );
  }

  function sendAppMessage(message: AppMessage): void {
    if (appUrl) appFrame.current?.contentWindow?.postMessage(message, appUrl);
  }

  async function addPanel(): Promise<void> {
    const panel = await sendAction<{ serial: string }>('/panels', { startSimulator: true });
    if (panel) setSelectedSerial(panel.serial);
  }

  return (
    <>
      {appUrl && <AppFrame ref={appFrame} appUrl={appUrl} />}
      <main>
        <header className="row">
          <h1>Vakta console</h1>
          {sites.map(({ serial, system }) => (
            <button
              key={serial}
              aria-pressed={serial === site?.serial}
              onClick={() => setSelectedSerial(serial)}
            >
              {system?.name ?? `Unclaimed ${serial.slice(-4)}`}
            </button>
          ))}
          <button onClick={addPanel}>Add unclaimed panel</button>
        </header>
        <small>
          This page simulates the panel, sensors and phone. To see an alarm, sign in with a test
          login, open Villa Ekbacken and tap Away arm. When it is armed, open the Front door below.
        </small>
        {errorMessage && (
          <p role="alert" className="pill error">
            {errorMessage}
          </p>
        )}
        {site && (
          <PanelControls
            key={site.serial}
            site={site}
            sendAction={(path, body) => sendAction(`/simulators/${site.serial}${path}`, body)}
          />
        )}
        {site?.system && <CameraControls systemId={site.system.id} sendAction={sendAction} />}
        {site && appUrl && <PhoneControls site={site} sendAppMessage={sendAppMessage} />}
        <ClockControls sendAction={sendAction} />
      </main>
      <aside>
        <LoginList />
        <MessageList sendAction={sendAction} />
      </aside>
    </>
  );
}
