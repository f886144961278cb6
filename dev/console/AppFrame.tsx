import { useEffect, useState, type Ref } from 'react';

const PROBE_INTERVAL_MS = 250;

/** Embeds the app once its bundler listens, because a frame never retries a refused connection. */
export function AppFrame({ appUrl, ref }: { appUrl: string; ref: Ref<HTMLIFrameElement> }) {
  const [isReachable, setIsReachable] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isReachable) return;
    const probeBundler = () =>
      fetch(appUrl, { mode: 'no-cors' }).then(
        () => setIsReachable(true),
        () => undefined,
      );
    const timer = setInterval(probeBundler, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [appUrl, isReachable]);

  return (
    <div className="app-frame">
      {!isLoaded && <p role="status">Bundling the app. The first start can take a minute.</p>}
      {isReachable && (
        <iframe
          ref={ref}
          src={appUrl}
          title="Vakta app"
          allow="autoplay; fullscreen"
          onLoad={() => setIsLoaded(true)}
        />
      )}
    </div>
  );
}
