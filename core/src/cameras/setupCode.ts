import { object, type InferType } from 'yup';
import { createMaxLengthRule, createRule, createStringField } from '../validation';

const MAX_SSID_BYTES = 32;
const MIN_WIFI_PASSWORD_LENGTH = 8;
const MAX_WIFI_PASSWORD_LENGTH = 64;

/** Neither value is trimmed or normalized, because an access point compares the exact bytes. */
export const wifiNetworkSchema = object({
  ssid: createStringField()
    .test(
      createRule<string>(
        'maxLength',
        `have at most ${MAX_SSID_BYTES} bytes`,
        (value) => new TextEncoder().encode(value).length <= MAX_SSID_BYTES,
        { max: MAX_SSID_BYTES },
      ),
    )
    .required(),
  /** Empty for an open network. */
  password: createStringField()
    .test(
      createRule<string>(
        'minLength',
        `be empty or have at least ${MIN_WIFI_PASSWORD_LENGTH} characters`,
        (value) => value === '' || value.length >= MIN_WIFI_PASSWORD_LENGTH,
        { min: MIN_WIFI_PASSWORD_LENGTH },
      ),
    )
    .test(createMaxLengthRule(MAX_WIFI_PASSWORD_LENGTH))
    .default(''),
});

export interface CameraSetup extends InferType<typeof wifiNetworkSchema> {
  bindToken: string;
  backendUrl: string;
}

/** Builds a Wi-Fi QR payload with the extra fields B (`bindToken`) and U (`backendUrl`). */
export function encodeSetupCode({ ssid, password, bindToken, backendUrl }: CameraSetup): string {
  const fields = {
    T: password ? 'WPA' : 'nopass',
    S: ssid,
    P: password,
    B: bindToken,
    U: backendUrl,
  };
  const encodedFields = Object.entries(fields).map(
    ([name, value]) => `${name}:${value.replace(/[\\;,:"]/g, '\\$&')};`,
  );
  return `WIFI:${encodedFields.join('')};`;
}
