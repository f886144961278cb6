import type { ZoneReadings } from '../controlApi';

const READING_LABELS = { battery: 'battery', signal: 'signal', tempC: 'temperature' };

interface ReadingCellsProps {
  deviceName: string;
  readings: ZoneReadings;
  onChange: (change: Partial<ZoneReadings>) => void;
}

/** One input per reading, sent on Enter or blur. An empty input is an unknown reading. */
export function ReadingCells({ deviceName, readings, onChange }: ReadingCellsProps) {
  return (Object.keys(READING_LABELS) as (keyof ZoneReadings)[]).map((field) => (
    <td key={field}>
      <input
        key={readings[field]}
        type="number"
        aria-label={`${deviceName} ${READING_LABELS[field]}`}
        defaultValue={readings[field] ?? ''}
        onKeyDown={(event) => event.key === 'Enter' && event.currentTarget.blur()}
        onBlur={({ target }) => {
          const value = target.value === '' ? null : target.valueAsNumber;
          if (value !== readings[field]) onChange({ [field]: value });
        }}
      />
    </td>
  ));
}
