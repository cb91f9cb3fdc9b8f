import { useLingui } from '@lingui/react/macro';
import { Section, Text, useFormat } from '../../ui';
import type { Analysis } from './queries';
import { Result, Step } from './working';

export function PerDistance({ analysis: { period, totals, driving } }: { analysis: Analysis }) {
  const { t } = useLingui();
  const format = useFormat();
  const { meters, unit, profitCents } = driving;
  return (
    <Section title={unit === 'mi' ? t`Profit per mile` : t`Profit per kilometer`}>
      {profitCents === null ? (
        <Text tone="muted">{t`No business trips on these dates.`}</Text>
      ) : (
        <>
          <Result
            value={format.money(profitCents)}
            words={unit === 'mi' ? t`per business mile` : t`per business kilometer`}
          />
          <Step label={t`Profit`} value={format.money(totals.profitCents)} filter={period} />
          <Step sign="÷" label={t`Business distance`} value={format.distance(meters, unit)} />
        </>
      )}
    </Section>
  );
}
