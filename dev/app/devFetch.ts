import type { AppChannel } from './appChannel';

/** A `fetch` that loses requests and responses while the console has the phone offline. */
export function createDevFetch(channel: AppChannel): typeof fetch {
  let isConnected = true;
  channel.addListener('set_connectivity', (message) => (isConnected = message.isConnected));

  function assertConnected(): void {
    if (!isConnected) throw new TypeError('Network request failed: isConnected is false');
  }

  return async (input, init) => {
    assertConnected();
    const response = await fetch(input, init);
    assertConnected();
    return response;
  };
}
