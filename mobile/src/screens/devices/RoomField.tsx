import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, OptionChips, Stack, type FieldBinding } from '../../components';
import { useLanguage, useSystemStatus } from '../../hooks';
import { getRoomKey, groupByRoom } from './groupByRoom';

/** A text field with the system's existing rooms as suggestions. */
export function RoomField<Values extends FieldValues>(binding: FieldBinding<Values>) {
  const { t } = useTranslation();
  const { value, onChange } = useController(binding).field;
  const rooms = groupByRoom(useSystemStatus().devices, useLanguage())
    .map(({ room }) => room)
    .filter(Boolean);
  return (
    <Stack gap={4}>
      <FormTextField {...binding} label={t('names.settings.room')} autoComplete="off" />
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
