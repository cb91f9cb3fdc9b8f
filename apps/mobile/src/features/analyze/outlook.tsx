import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Burn, Cash, Outlook } from '@mileage/core/analysis/runway';
import { magnitude } from '@mileage/core/money';
import { useState } from 'react';
import { useBusiness, useLive, useToday } from '../../runtime';
import { Button, Column, Loaded, Screen, Section, Text, useFormat } from '../../ui';
import { BalanceSheet } from './balance-sheet';
import { getOutlook } from './queries';
import { RunwayLine } from './runway-line';
import { ENDLESS, Result, Step } from './working';

function BurnRate({ period, months, incomeCents, expenseCents, monthlyCents }: Burn) {
  const { t } = useLingui();
  const format = useFormat();
  const first = format.day(period.from);
  return (
    <Section title={t`Burn rate`}>
      <Result
        value={format.money(monthlyCents)}
        words={monthlyCents < 0 ? t`a month: you earn more than you spend` : t`a month`}
      />
      <Step
        label={t`Expenses since ${first}`}
        value={format.money(expenseCents)}
        filter={{ ...period, kind: 'expense' }}
      />
      <Step
        sign="−"
        label={t`Income since ${first}`}
        value={format.money(incomeCents)}
        filter={{ ...period, kind: 'income' }}
      />
      <Step sign="÷" label={t`Months`} value={format.decimal(months)} />
    </Section>
  );
}

function RunwayWorking({ burn, cash }: { burn: Burn; cash: Cash }) {
  const { t } = useLingui();
  const format = useFormat();
  const { balance, runwayMonths } = cash;
  const day = format.day(balance.day);
  const amount = format.money(magnitude(burn.otherMonthlyCents));
  return (
    <Column gap="sm">
      {Number.isFinite(runwayMonths) ? (
        <Result
          value={format.decimal(runwayMonths)}
          words={t`${plural(runwayMonths, { one: 'month', other: 'months' })}`}
        />
      ) : (
        <Result value={ENDLESS} words={t`while income covers expenses`} />
      )}
      <RunwayLine {...cash} />
      <Column>
        <Step label={t`Your balance on ${day}`} value={format.money(balance.amountCents)} />
        <Step
          sign="+"
          label={t`Money in and out since`}
          value={format.money(cash.changeCents)}
          filter={cash.changeCents === 0 ? undefined : cash.since}
        />
        <Step sign="=" label={t`Cash on hand`} value={format.money(cash.onHandCents)} />
        <Step sign="÷" label={t`Burn rate`} value={format.money(burn.monthlyCents)} />
      </Column>
      {burn.otherMonthlyCents !== 0 && (
        <Text variant="small" tone="muted">
          {burn.otherMonthlyCents < 0
            ? t`Draws, loans and equipment took out another ${amount} a month, which the burn rate doesn’t count.`
            : t`Contributions, loans and equipment brought in another ${amount} a month, which the burn rate doesn’t count.`}
        </Text>
      )}
    </Column>
  );
}

function Runway({ burn, cash }: Outlook) {
  const { t } = useLingui();
  const [isEditing, setIsEditing] = useState(false);
  const onPress = () => setIsEditing(true);
  return (
    <Section
      title={t`Runway`}
      gap="md"
      action={cash ? { label: t`Edit balance`, onPress } : undefined}
    >
      {cash ? (
        <RunwayWorking burn={burn} cash={cash} />
      ) : (
        <>
          <Text tone="muted">{t`Say how much cash the business has, and see how long it will last.`}</Text>
          <Button variant="secondary" label={t`Enter cash balance`} onPress={onPress} />
        </>
      )}
      {isEditing && <BalanceSheet onClose={() => setIsEditing(false)} />}
    </Section>
  );
}

/** These look from today, whichever dates the charts show. */
export function OutlookSections() {
  return (
    <Loaded query={useLive(getOutlook, useBusiness(), useToday())}>
      {(outlook) => (
        <>
          <BurnRate {...outlook.burn} />
          <Runway {...outlook} />
        </>
      )}
    </Loaded>
  );
}

/** Where the advisor's figures for cash, burn and runway lead. */
export function RunwayScreen() {
  const { t } = useLingui();
  return (
    <Screen title={t`Burn rate and runway`}>
      <OutlookSections />
    </Screen>
  );
}
