import type { Moment } from 'moment';
import { useTranslation } from 'react-i18next';
import { Dropdown, Inline, RowGroup, Stack, SwitchRow, Text } from '../../components';
import { useFormatters, useServerNow, useSystemStatus } from '../../hooks';

const DEFAULT_DAY_COUNT = 7;
const SELECTABLE_MONTH_COUNT = 13;

interface EndDateFieldProps {
  value: string | null;
  onChange: (expiresAt: string | null) => void;
  error?: string;
}

/** Selects the last day of access. `onChange` receives the end of that day in site time. */
export function EndDateField({ value, onChange, error }: EndDateFieldProps) {
  const { t } = useTranslation();
  const { toLocalizedTime } = useFormatters();
  const { timeZone } = useSystemStatus().system;
  const today = toLocalizedTime(useServerNow(), timeZone);
  const lastDay = value
    ? toLocalizedTime(value, timeZone)
    : today.clone().add(DEFAULT_DAY_COUNT, 'days');

  const selectDay = (day: Moment) =>
    onChange((day.isBefore(today) ? today : day).clone().endOf('day').toISOString());
  const monthOffset = (lastDay.year() - today.year()) * 12 + lastDay.month() - today.month();
  const monthOptions = Array.from({ length: SELECTABLE_MONTH_COUNT }, (_item, offset) => ({
    value: String(offset),
    label: today.clone().add(offset, 'months').format('MMM YYYY'),
  }));
  const dayOptions = Array.from({ length: lastDay.daysInMonth() }, (_item, index) =>
    String(index + 1),
  )
    .slice(monthOffset === 0 ? today.date() - 1 : 0)
    .map((day) => ({ value: day, label: day }));

  return (
    <RowGroup>
      <SwitchRow
        icon="calendar"
        title={t('members.endDate.title')}
        subtitle={t('members.endDate.subtitle')}
        value={value !== null}
        onChange={(hasEndDate) => (hasEndDate ? selectDay(lastDay) : onChange(null))}
      />
      {value !== null && (
        <Stack gap={8} style={{ paddingVertical: 12 }}>
          <Inline>
            <Stack style={{ flex: 2 }}>
              <Dropdown
                label={t('members.endDate.day')}
                options={dayOptions}
                value={String(lastDay.date())}
                onChange={(day) => selectDay(lastDay.clone().date(Number(day)))}
              />
            </Stack>
            <Stack style={{ flex: 3 }}>
              <Dropdown
                label={t('members.endDate.month')}
                options={monthOptions}
                value={String(monthOffset)}
                placeholder={lastDay.format('MMM YYYY')}
                onChange={(offset) =>
                  selectDay(lastDay.clone().add(Number(offset) - monthOffset, 'months'))
                }
              />
            </Stack>
          </Inline>
          <Text
            variant="secondary"
            color={error ? 'error' : undefined}
            role={error ? 'alert' : 'status'}
          >
            {error ??
              t('members.endDate.summary', {
                date: lastDay.format('dddd LL'),
                time: lastDay.format('HH:mm'),
              })}
          </Text>
        </Stack>
      )}
    </RowGroup>
  );
}
