import { useLingui } from '@lingui/react/macro';
import { ruleFor } from '@mileage/core/categorize/suggest';
import { CategoryRule } from '@mileage/core/records/category-rule';
import { remove } from '@mileage/core/records/changes';
import type { CategoryKey } from '@mileage/core/tax/categories';
import { useState } from 'react';
import { useBusiness, useEdit, useLive } from '../../runtime';
import {
  Button,
  Column,
  EmptyState,
  ListRow,
  Loaded,
  type Option,
  Screen,
  Section,
  SelectField,
  Sheet,
  Text,
  TextField,
  useForm,
} from '../../ui';
import { useCategoryOptions } from '../transactions/category-field';
import { useEntryWords } from '../transactions/use-entry-words';
import { listRules } from './queries';

const PERSONAL = 'personal';

const RuleFields = CategoryRule.pick({ pattern: true, categoryKey: true, isBusiness: true });

function RuleSheet({ rule, onClose }: { rule?: CategoryRule; onClose: () => void }) {
  const { t } = useLingui();
  const edit = useEdit();
  const business = useBusiness();
  const options: Option<CategoryKey | typeof PERSONAL>[] = [
    { value: PERSONAL, label: t`Personal` },
    ...useCategoryOptions(),
  ];
  const form = useForm(RuleFields, rule ?? { pattern: null, categoryKey: null, isBusiness: true });
  const removal = rule ? [remove('categoryRules', rule.id)] : [];

  const category = form.field('categoryKey');
  function choose(choice: CategoryKey | typeof PERSONAL | null) {
    form.field('isBusiness').onChange(choice !== PERSONAL);
    category.onChange(choice === PERSONAL ? 'owner-draw' : choice);
  }

  // A rule's id comes from its words, so an edit replaces it.
  const save = () =>
    form.submit(({ pattern, ...choice }) =>
      edit([...removal, ruleFor(business.id, pattern, choice)], t`Rule saved`).then(onClose),
    );

  const footer = (
    <>
      <Button label={t`Save`} onPress={save} />
      {rule && (
        <Button
          variant="danger"
          label={t`Delete`}
          onPress={() => edit(removal, t`Rule deleted`).then(onClose)}
        />
      )}
    </>
  );
  return (
    <Sheet title={rule ? t`Rule` : t`New rule`} onClose={onClose} footer={footer}>
      <Column gap="lg">
        <TextField
          label={t`When the name has these words`}
          autoFocus={!rule}
          autoCorrect={false}
          {...form.field('pattern')}
        />
        <SelectField
          label={t`Suggest`}
          options={options}
          value={form.values.isBusiness ? category.value : PERSONAL}
          error={category.error}
          onChange={choose}
        />
      </Column>
    </Sheet>
  );
}

export function RulesScreen() {
  const { t } = useLingui();
  const business = useBusiness();
  const words = useEntryWords();
  const query = useLive(listRules, business.id);
  const [editing, setEditing] = useState<{ rule?: CategoryRule }>();
  return (
    <Screen
      title={t`Category rules`}
      footer={<Button label={t`Add a rule`} onPress={() => setEditing({})} />}
    >
      <Text tone="muted">{t`A rule comes before every other suggestion. You still confirm each transaction.`}</Text>
      <Loaded query={query}>
        {(rules) => (
          <Section title={business.name}>
            {rules.length === 0 && (
              <EmptyState
                title={t`No rules yet`}
                message={t`Add one for a merchant that always belongs in the same category.`}
              />
            )}
            {rules.map((rule) => (
              <ListRow
                key={rule.id}
                title={rule.pattern}
                detail={words.decision({ ...rule, splits: null })}
                onPress={() => setEditing({ rule })}
              />
            ))}
          </Section>
        )}
      </Loaded>
      {editing && <RuleSheet rule={editing.rule} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
