import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { addDays } from 'date-fns/addDays';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, IconButton, Touchable } from '../../../components';
import { getLocalDate } from '../../../domain/dates';
import { useTextContext } from '../../../i18n';
import { useServices } from '../../../stores/AppContext';
import { createStylesHook, radii, sizes, spacing } from '../../../theme';

const DAYS_PER_WEEK = 7;
// Six weeks hold any month, so the sheet keeps its height between months.
const GRID_DAY_COUNT = 6 * DAYS_PER_WEEK;

function listGridDays(month, country) {
  const start = startOfWeek(month, { weekStartsOn: country === 'US' ? 0 : 1 });
  return eachDayOfInterval({ start, end: addDays(start, GRID_DAY_COUNT - 1) });
}

function DayButton({ day, value, minDate, onChange }) {
  const { format } = useTextContext();
  const styles = useStyles();
  const date = getLocalDate(day);
  const isSelected = date === value;
  return (
    <Touchable
      role="radio"
      aria-label={format.formatDate(date)}
      aria-checked={isSelected}
      isDisabled={date < minDate}
      onPress={() => onChange(date)}
      style={[
        styles.cell,
        date === minDate && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText variant="strong" color={isSelected ? 'onAccent' : 'text'}>
        {day.getDate()}
      </AppText>
    </Touchable>
  );
}

/** Selects a date from `minDate` on. Dates are YYYY-MM-DD. */
export function MonthCalendar({ value, minDate, onChange }) {
  const { t, format } = useTextContext();
  const { locale } = useServices();
  const styles = useStyles();
  const [month, setMonth] = useState(() =>
    startOfMonth(parseISO(value ?? minDate)),
  );
  const days = listGridDays(month, locale.getCountry());
  const formatDay = (day, options) =>
    day.toLocaleDateString(format.language, options);
  const monthName = formatDay(month, { month: 'long', year: 'numeric' });

  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.monthName}>
          {monthName[0].toUpperCase() + monthName.slice(1)}
        </AppText>
        <IconButton
          icon="chevron-left"
          label={t('documents.sheet.previousMonth')}
          isDisabled={getLocalDate(month) <= minDate}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t('documents.sheet.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map(day => (
          <AppText
            key={day}
            variant="label"
            color="secondaryText"
            style={styles.weekday}
          >
            {formatDay(day, { weekday: 'narrow' })}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={monthName} style={styles.grid}>
        {days.map(day =>
          isSameMonth(day, month) ? (
            <DayButton
              key={day}
              day={day}
              value={value}
              minDate={minDate}
              onChange={onChange}
            />
          ) : (
            <View key={day} style={styles.cell} />
          ),
        )}
      </View>
    </View>
  );
}

// Slightly under a seventh, so that rounding never wraps a week.
const COLUMN_WIDTH = '14.28%';

const useStyles = createStylesHook(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  monthName: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: {
    width: COLUMN_WIDTH,
    paddingVertical: spacing.md,
    textAlign: 'center',
  },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    width: COLUMN_WIDTH,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.tint },
  selected: { backgroundColor: colors.accentFill },
}));
