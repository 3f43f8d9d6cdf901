import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row, Text, Touchable } from '../../components';
import { addDays, addMonths } from '../../domain/calendar';
import { useFormat } from '../../i18n';
import { radius, useAppTheme } from '../../theme';

const DAYS_PER_WEEK = 7;
/** Every month fits in six weeks, and a constant count keeps the sheet's height steady. */
const CELL_COUNT = 6 * DAYS_PER_WEEK;

interface DayPickerProps {
  value: string;
  firstDay: string;
  onChange: (day: string) => void;
}

/** Lists the days of a month's grid, which starts on a Monday. */
function listGridDays(month: string): string[] {
  const monthStart = `${month}-01`;
  const daysSinceMonday = (dayjs(monthStart).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({ length: CELL_COUNT }, (_, index) =>
    addDays(monthStart, index - daysSinceMonday),
  );
}

function DayCell({
  day,
  value,
  firstDay,
  onChange,
}: DayPickerProps & { day: string }): ReactElement {
  const { colors } = useAppTheme();
  const format = useFormat();
  const isSelected = day === value;
  const isPast = day < firstDay;
  return (
    <Touchable
      role="radio"
      aria-label={format.fullDate(day)}
      aria-checked={isSelected}
      disabled={isPast}
      onPress={() => onChange(day)}
      style={[
        styles.cell,
        isSelected && { backgroundColor: colors.primary },
        isPast && styles.past,
      ]}
    >
      <Text
        variant="bodyMedium"
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {dayjs(day).date()}
      </Text>
    </Touchable>
  );
}

export function DayPicker(props: DayPickerProps): ReactElement {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const firstMonth = dayjs(props.firstDay).format('YYYY-MM');
  const [month, setMonth] = useState(firstMonth);
  const days = listGridDays(month);
  return (
    <View>
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t('holidays.previousMonth')}
          disabled={month === firstMonth}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="bodyStrong" aria-live="polite">
          {format.monthYear(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('holidays.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <Text
            key={day}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {format.weekday(day)}
          </Text>
        ))}
      </Row>
      <Row gap={0} wrap>
        {days.map((day) =>
          day.startsWith(month) ? (
            <DayCell key={day} day={day} {...props} />
          ) : (
            <View key={day} style={styles.cell} />
          ),
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1 },
  cell: {
    alignItems: 'center',
    borderRadius: radius.control,
    height: 44,
    justifyContent: 'center',
    width: '14.28%',
  },
  past: { opacity: 0.38 },
});
