import { clsx } from 'clsx';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FieldFrame,
  Icon,
  Inline,
  InputBox,
  Row,
  Sheet,
  Stack,
  Text,
  TextField,
  Touchable,
  type FieldBinding,
} from '../../components';
import { useServices } from '../../hooks';
import {
  formatZoneOffset,
  getZoneCity,
  searchTimeZones,
  suggestTimeZones,
} from '../../i18n/timeZones';

/** Keeps the sheet from resizing as the last few matches narrow down. */
const RESULT_LIST_MIN_HEIGHT_DP = 260;

interface TimeZoneSearchProps {
  selectedZone: string;
  onSelect: (timeZone: string) => void;
}

function TimeZoneSearch({ selectedZone, onSelect }: TimeZoneSearchProps) {
  const { t } = useTranslation();
  const { timeZone, region } = useServices().device.getLocale();
  const [query, setQuery] = useState('');
  const zones = query.trim()
    ? searchTimeZones(query)
    : suggestTimeZones([selectedZone, timeZone], region);

  return (
    <>
      <TextField
        label={t('systems.timeZone.search')}
        hint={t('systems.timeZone.searchHint')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        inputMode="search"
      />
      <Stack gap={0} style={{ minHeight: RESULT_LIST_MIN_HEIGHT_DP }}>
        {zones.map((zone) => (
          <Row
            key={zone}
            title={getZoneCity(zone)}
            subtitle={zone.replaceAll('_', ' ')}
            icon={zone === selectedZone ? 'check' : 'globe'}
            tone={zone === selectedZone ? 'primary' : 'neutral'}
            value={formatZoneOffset(zone)}
            hasChevron={false}
            onPress={() => onSelect(zone)}
          />
        ))}
        {zones.length === 0 && !!query && (
          <Text color="textSecondary">{t('systems.timeZone.noMatch')}</Text>
        )}
      </Stack>
    </>
  );
}

export function TimeZoneField<Values extends FieldValues>(binding: FieldBinding<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('names.settings.timeZone');
  const offset = formatZoneOffset(field.value);
  const valueText = clsx(getZoneCity(field.value), offset && `(${offset})`);

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Touchable aria-label={`${label}: ${valueText}`} onPress={() => setIsOpen(true)}>
        <InputBox $hasError={fieldState.invalid}>
          <Inline justify="space-between" style={{ padding: 14 }} isFlexible>
            <Text>{valueText}</Text>
            <Icon name="search" color="textSecondary" />
          </Inline>
        </InputBox>
      </Touchable>
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <TimeZoneSearch
          selectedZone={field.value}
          onSelect={(timeZone) => {
            field.onChange(timeZone);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </FieldFrame>
  );
}
