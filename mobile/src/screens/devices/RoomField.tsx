import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionChips, Stack, TextField } from '../../components';
import { useLanguage, useSystemStatus } from '../../hooks';
import { getRoomKey, groupByRoom } from './groupByRoom';

interface RoomFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

/** A text field with the system's existing rooms as suggestions. */
export function RoomField<Values extends FieldValues>(binding: RoomFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController(binding);
  const rooms = groupByRoom(useSystemStatus().devices, useLanguage())
    .map(({ room }) => room)
    .filter(Boolean);
  return (
    <Stack gap={4}>
      <TextField
        ref={ref}
        label={t('names.settings.room')}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        autoComplete="off"
      />
      {rooms.length > 0 && (
        <OptionChips
          label={t('devices.existingRooms')}
          isLabelHidden
          options={rooms.map((room) => ({ value: room, label: room }))}
          value={rooms.find((room) => getRoomKey(room) === getRoomKey(value)) ?? ''}
          onChange={onChange}
        />
      )}
    </Stack>
  );
}
