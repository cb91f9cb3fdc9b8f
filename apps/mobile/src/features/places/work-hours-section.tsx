import { useLingui } from '@lingui/react/macro';
import { addDays, weekdayOf } from '@mileage/core/day';
import { update } from '@mileage/core/records/changes';
import type { WorkHours } from '@mileage/core/records/work-hours';
import { range, xor } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { useBusiness, useStore, useToday } from '../../runtime';
import {
  Chip,
  Row,
  Section,
  showError,
  SideBySide,
  space,
  SwitchField,
  TimeField,
  useFormat,
} from '../../ui';

const NINE_TO_FIVE: WorkHours = {
  weekdays: [1, 2, 3, 4, 5],
  fromMinute: 9 * 60,
  toMinute: 17 * 60,
};

export function WorkHoursSection() {
  const { t } = useLingui();
  const format = useFormat();
  const store = useStore();
  const today = useToday();
  const { id, workHours: hours } = useBusiness();
  const save = (workHours: WorkHours | null) =>
    void store.write([update('businesses', id, { workHours })]).catch(showError);

  return (
    <Section title={t`Work hours`} gap="md">
      <SwitchField
        label={t`Suggest by the time of day`}
        hint={t`Business within these hours, personal outside them.`}
        value={hours !== null}
        onChange={(isOn) => save(isOn ? NINE_TO_FIVE : null)}
      />
      {hours && (
        <>
          <Row wrap style={styles.days}>
            {range(7).map((weekday) => {
              const name = format.day(addDays(today, weekday - weekdayOf(today)), 'weekdayName');
              const isWorked = hours.weekdays.includes(weekday);
              return (
                <Chip
                  key={weekday}
                  label={name}
                  spokenLabel={isWorked ? t`${name}: workday` : t`${name}: day off`}
                  selected={isWorked}
                  icon={isWorked ? Check : undefined}
                  onPress={() => save({ ...hours, weekdays: xor(hours.weekdays, [weekday]) })}
                />
              );
            })}
          </Row>
          <SideBySide>
            <TimeField
              label={t`Work starts`}
              value={hours.fromMinute}
              onChange={(fromMinute) => save({ ...hours, fromMinute })}
            />
            <TimeField
              label={t`Work ends`}
              hint={hours.toMinute <= hours.fromMinute ? t`On the next day.` : undefined}
              value={hours.toMinute}
              onChange={(toMinute) => save({ ...hours, toMinute })}
            />
          </SideBySide>
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ days: { columnGap: space.sm } });
