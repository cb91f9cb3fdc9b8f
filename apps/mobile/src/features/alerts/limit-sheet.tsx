import { useLingui } from '@lingui/react/macro';
import { AlertRule, alertRuleId } from '@mileage/core/records/alert-rule';
import { type Change, remove, upsert } from '@mileage/core/records/changes';
import { categoriesByName, type CategoryKey, categoryKind } from '@mileage/core/tax/categories';
import { useBusiness, useEdit } from '../../runtime';
import { AmountField, Button, SelectField, Sheet, useForm, useFormat } from '../../ui';

const LimitForm = AlertRule.pick({ categoryKey: true, monthlyLimitCents: true });

export function useLimitName() {
  const { t } = useLingui();
  const format = useFormat();
  return (key: CategoryKey | null) => (key ? format.category(key) : t`All spending`);
}

interface LimitSheetProps {
  /** Null adds a limit. */
  rule: AlertRule | null;
  rules: AlertRule[];
  onClose: () => void;
}

export function LimitSheet({ rule, rules, onClose }: LimitSheetProps) {
  const { t } = useLingui();
  const edit = useEdit();
  const nameOf = useLimitName();
  const businessId = useBusiness().id;
  const expenses = categoriesByName(useFormat().language).filter(
    (key) => categoryKind(key) === 'expense',
  );
  const free = [null, ...expenses].filter(
    (key) => !rules.some(({ categoryKey }) => categoryKey === key),
  );
  const form = useForm(
    LimitForm,
    rule ?? { categoryKey: free[0] ?? null, monthlyLimitCents: null },
  );

  const finish = (change: Change, message: string) => edit([change], message).then(onClose);
  const save = () =>
    form.submit((limit) => {
      const id = rule?.id ?? alertRuleId(businessId, limit.categoryKey);
      return finish(upsert('alertRules', { ...limit, id, businessId }), t`Limit saved`);
    });

  const footer = (
    <>
      <Button label={t`Save`} onPress={save} />
      {rule && (
        <Button
          variant="secondary"
          label={t`Remove the limit`}
          onPress={() => finish(remove('alertRules', rule.id), t`Limit removed`)}
        />
      )}
    </>
  );
  return (
    <Sheet title={rule ? nameOf(rule.categoryKey) : t`New limit`} onClose={onClose} footer={footer}>
      {!rule && (
        <SelectField
          label={t`Category`}
          options={free.map((key) => ({ value: key, label: nameOf(key) }))}
          {...form.field('categoryKey')}
        />
      )}
      <AmountField
        autoFocus={rule !== null}
        label={t`Limit for each month`}
        {...form.field('monthlyLimitCents')}
      />
    </Sheet>
  );
}
