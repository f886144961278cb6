import { createRoot } from 'react-dom/client';
import { ConsolePage } from './ConsolePage';

/** Defined by the bundler. Null when the dev server runs without the app. */
declare const APP_URL: string | null;

createRoot(document.getElementById('root')!).render(<ConsolePage appUrl={APP_URL} />);
