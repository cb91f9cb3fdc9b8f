import { useLingui } from '@lingui/react/macro';
import type { Plan } from '@mileage/core/premium/api';
import { yearlySaving } from '@mileage/core/premium/saving';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { Offer } from '../../device/app-store';
import { Column, Icon, ListRow, Row, Tag, Text, useFormat } from '../../ui';

function YearlyDetail({ offer: { monthlyPriceText }, saving }: { offer: Offer; saving: number }) {
  const { t } = useLingui();
  const percent = useFormat().percent(saving);
  return (
    <Row gap="sm" wrap>
      {monthlyPriceText !== null && (
        <Text variant="small" tone="muted">{t`${monthlyPriceText} a month`}</Text>
      )}
      {saving > 0 && <Tag tone="income" label={t`Save ${percent}`} />}
    </Row>
  );
}

interface PlanChoiceProps {
  offers: readonly Offer[];
  value: Plan | undefined;
  onChange: (plan: Plan) => void;
}

export function PlanChoice({ offers, value, onChange }: PlanChoiceProps) {
  const { t } = useLingui();
  if (offers.length === 0) {
    return (
      <Text tone="muted">{t`Your app store offers no plans right now. Try again later.`}</Text>
    );
  }
  return (
    <Column role="radiogroup" aria-label={t`Choose a plan`}>
      {offers.map((offer) => {
        const [isChosen, isYearly] = [offer.plan === value, offer.plan === 'yearly'];
        return (
          <ListRow
            key={offer.plan}
            role="radio"
            aria-checked={isChosen}
            leading={
              <Icon icon={isChosen ? CircleCheck : Circle} tone={isChosen ? 'accent' : 'muted'} />
            }
            title={isYearly ? t`Yearly` : t`Monthly`}
            detail={isYearly && <YearlyDetail offer={offer} saving={yearlySaving(offers)} />}
            trailing={
              <Text variant="heading" tabular>
                {offer.priceText}
              </Text>
            }
            onPress={() => onChange(offer.plan)}
          />
        );
      })}
    </Column>
  );
}
