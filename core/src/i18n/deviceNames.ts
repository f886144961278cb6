import type { Language } from '../schemas/accounts';
import type { DeviceKind } from '../schemas/devices';
import { getTranslator, type Translator } from './translator';

/** Returns the name of `kind`, numbered if `existingNames` already contains it. */
export function getDefaultDeviceName(
  kind: DeviceKind,
  existingNames: string[],
  language: Language,
): string {
  const kindName = getTranslator(language)(`names.deviceKinds.${kind}`);
  const usedNames = new Set(existingNames.map((name) => name.toLowerCase()));
  let name = kindName;
  for (let suffix = 2; usedNames.has(name.toLowerCase()); suffix += 1) {
    name = `${kindName} ${suffix}`;
  }
  return name;
}

export function formatSensor(
  t: Translator,
  deviceName: string | null,
  room: string | null,
): string {
  const name = deviceName ?? t('names.unknownSensor');
  return room ? `${name} (${room})` : name;
}
