import { useLingui } from '@lingui/react/macro';
import { monthPeriod } from '@mileage/core/day';
import type { AlertRule } from '@mileage/core/records/alert-rule';
import { upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { useBusiness, useLive, useToday } from '../../runtime';
import { Button, EmptyState, Loaded, Screen, Section, useFormat } from '../../ui';
import { AlertsSwitch } from './alert-settings';
import { LimitRow } from './limit-row';
import { LimitSheet } from './limit-sheet';
import { listLimits } from './queries';

export function LimitsScreen() {
  const { t } = useLingui();
  const format = useFormat();
  const month = monthPeriod(useToday());
  const query = useLive(listLimits, useBusiness(), month);
  const [editing, setEditing] = useState<{ rule: AlertRule | null }>();
  return (
    <Screen
      title={t`Spending limits`}
      footer={<Button label={t`Add a limit`} onPress={() => setEditing({ rule: null })} />}
    >
      <AlertsSwitch />
      <Loaded query={query}>
        {(limits) =>
          limits.length === 0 ? (
            <EmptyState title={t`Set a monthly limit on all spending, or on one category.`} />
          ) : (
            <Section title={upperFirst(format.day(month.from, 'month'))}>
              {limits.map((progress) => (
                <LimitRow
                  key={progress.rule.id}
                  progress={progress}
                  month={month}
                  onEdit={() => setEditing(progress)}
                />
              ))}
            </Section>
          )
        }
      </Loaded>
      {editing && query.data && (
        <LimitSheet
          rule={editing.rule}
          rules={query.data.map(({ rule }) => rule)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
