import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormPasswordField, FormTextField } from '../../../components';
import { RoomField } from '../../devices/RoomField';

interface CameraFieldsProps {
  control: Control<Record<'name' | 'room' | 'ssid' | 'password', string>, unknown, FieldValues>;
}

/** A keyboard's word completion appends a space, which cannot be trimmed from Wi-Fi credentials. */
function hasSurroundingSpace(value: string): boolean {
  return value !== value.trim();
}

export function CameraFields({ control }: CameraFieldsProps) {
  const { t } = useTranslation();
  const [ssid, password] = useWatch({ control, name: ['ssid', 'password'] });
  const spaceHint = t('cameras.add.surroundingSpace');
  return (
    <>
      <Card gap={16}>
        <FormTextField
          control={control}
          name="ssid"
          label={t('cameras.add.ssid')}
          hint={hasSurroundingSpace(ssid) ? spaceHint : t('cameras.add.ssidHint')}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
        />
        <FormPasswordField
          control={control}
          name="password"
          label={t('cameras.add.password')}
          hint={hasSurroundingSpace(password) ? spaceHint : t('cameras.add.passwordHint')}
          autoComplete="off"
        />
      </Card>
      <Card gap={16}>
        <FormTextField control={control} name="name" label={t('cameras.add.name')} />
        <RoomField control={control} name="room" />
      </Card>
    </>
  );
}
