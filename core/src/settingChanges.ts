import type { SettingChange } from './schemas/events';

type SettingField = SettingChange['field'];
type SettingValues = Partial<Record<SettingField, SettingChange['newValue']>>;

/** Returns one change for each of `fields` whose value differs. */
export function listSettingChanges(
  oldValues: SettingValues,
  newValues: SettingValues,
  fields: readonly SettingField[] = Object.keys(newValues) as SettingField[],
): SettingChange[] {
  return fields
    .map((field) => ({
      field,
      oldValue: oldValues[field] ?? null,
      newValue: newValues[field] ?? null,
    }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
}
