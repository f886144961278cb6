import Bugsnag, { type Event } from '@bugsnag/expo';
import type { CrashReporter } from '../platformServices';
import { redactText } from './redactText';

const DELIVERY_TIMEOUT_MS = 3000;
const PAYLOAD_VERSION = '4';
const NOTIFIER = {
  name: 'Bugsnag Expo',
  version: '57.0.0',
  url: 'https://github.com/bugsnag/bugsnag-expo',
};

export interface BugsnagSettings {
  apiKey: string;
  notifyUrl: string;
}

/** Lists the reported fields, which leaves out metadata, breadcrumbs, requests and the user. */
function createReport({ errors, severity, unhandled, app, device }: Event) {
  const exceptions = errors.map(({ errorClass, errorMessage, stacktrace, type }) => ({
    errorClass,
    message: redactText(errorMessage),
    stacktrace,
    type,
  }));
  return { payloadVersion: PAYLOAD_VERSION, exceptions, severity, unhandled, app, device };
}

/**
 * Reports uncaught exceptions and unhandled rejections. The SDK captures them; its own delivery
 * would store failed reports on disk and retry, so each is posted once to the Error Reporting API.
 */
export function startBugsnag({ apiKey, notifyUrl }: BugsnagSettings): CrashReporter {
  const client = Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
  });

  // Added after `start`, so that it runs after the callbacks that fill in `app` and `device`.
  client.addOnError(async (event) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), DELIVERY_TIMEOUT_MS);
    try {
      await fetch(notifyUrl, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'Bugsnag-Api-Key': apiKey,
          'Bugsnag-Payload-Version': PAYLOAD_VERSION,
          'Bugsnag-Sent-At': new Date().toISOString(),
        },
        body: JSON.stringify({ apiKey, notifier: NOTIFIER, events: [createReport(event)] }),
        signal: controller.signal,
      });
    } catch {
      // An undeliverable report is dropped.
    }
    clearTimeout(timer);
    return false;
  });

  return { reportError: (error) => client.notify(error as Error) };
}
