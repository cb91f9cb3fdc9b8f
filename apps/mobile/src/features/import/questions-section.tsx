import { useLingui } from '@lingui/react/macro';
import { cleanMerchant } from '@mileage/core/categorize/merchant';
import { COUNTRIES } from '@mileage/core/country';
import { type Day, monthPeriod, yearOf } from '@mileage/core/day';
import { type Question, questionsFor, type Role, withColumn } from '@mileage/core/import/mapping';
import type { Preview } from '@mileage/core/import/preview';
import { magnitude } from '@mileage/core/money';
import { uniq, xor } from 'es-toolkit';
import { useBusiness } from '../../runtime';
import {
  NumberField,
  Section,
  SegmentedField,
  SelectField,
  SwitchField,
  Text,
  useFormat,
} from '../../ui';
import { DirectionsQuestion } from './directions-question';
import {
  DecimalMarkField,
  exampleIn,
  FeeField,
  KindField,
  type MappingProps,
  UnitField,
} from './mapping-sheet';

const ALL_ACCOUNTS = '';

/** `2026`, or `2025–2026` for twelve months that run across New Year. */
const yearsUpTo = (yearEnd: Day) =>
  uniq([monthPeriod(yearEnd, -11).from, yearEnd].map(yearOf)).join('–');

function SignQuestion({ preview, mapping, onChange }: MappingProps & { preview: Preview }) {
  const { t } = useLingui();
  const format = useFormat();
  const [row] = preview.kind === 'transactions' ? preview.rows : [];
  if (!row) return null;
  const name = cleanMerchant(row.description) ?? format.day(row.date);
  const amount = format.money(magnitude(row.amountCents));
  const isMoneyIn = row.amountCents > 0;
  return (
    <SegmentedField
      label={t`Which way did ${amount} go for “${name}”?`}
      options={[
        { value: false, label: t`Money out` },
        { value: true, label: t`Money in` },
      ]}
      value={isMoneyIn}
      onChange={(answer) =>
        answer !== isMoneyIn && onChange({ isSignReversed: !mapping.isSignReversed })
      }
    />
  );
}

function QuestionField({
  question,
  preview,
  ...editing
}: MappingProps & { question: Question; preview: Preview }) {
  const { t } = useLingui();
  const format = useFormat();
  const home = COUNTRIES[useBusiness().country].currency;
  const { mapping, onChange } = editing;
  const example = 'example' in question ? question.example : '';
  const { sheet } = preview.source;
  const headerOf = (column: number) => sheet.headers[column] ?? '';
  const columnField = (role: Role, label: string, { columns }: { columns: number[] }) => (
    <SelectField
      label={label}
      options={columns.map((value) => ({
        value,
        label: headerOf(value),
        detail: exampleIn(sheet, value),
      }))}
      value={mapping.columns[role] ?? null}
      onChange={(column) => column !== null && onChange(withColumn(mapping, role, column))}
    />
  );

  switch (question.topic) {
    case 'date-order':
      return (
        <SegmentedField
          label={t`Which day is “${example}”?`}
          options={question.choices.map(({ order, day }) => ({
            value: order,
            label: format.day(day, mapping.yearEnd ? 'short' : 'full'),
          }))}
          value={mapping.dateOrder}
          onChange={(dateOrder) => dateOrder && onChange({ dateOrder })}
        />
      );
    case 'date-column':
      return columnField('date', t`Which column has the day that the money moved?`, question);
    case 'amount-column':
      return columnField('amount', t`Which column has the money?`, question);
    case 'year':
      return (
        <SelectField
          label={t`The dates have no year. When do they fall?`}
          options={question.choices.map((yearEnd) => ({
            value: yearEnd,
            label: yearsUpTo(yearEnd),
          }))}
          value={mapping.yearEnd}
          onChange={(yearEnd) => yearEnd && onChange({ yearEnd })}
        />
      );
    case 'shared-dates':
      return (
        <SegmentedField
          label={t`Some rows have no date. How should they be read?`}
          options={[
            { value: true, label: t`Use the date above` },
            { value: false, label: t`Leave them out` },
          ]}
          value={mapping.sharesDates}
          onChange={(sharesDates) => onChange({ sharesDates: sharesDates === true })}
        />
      );
    case 'decimal-mark':
      return (
        <DecimalMarkField label={t`How are numbers such as “${example}” written?`} {...editing} />
      );
    case 'sign':
      return <SignQuestion preview={preview} {...editing} />;
    case 'categories':
    case 'columns':
      return <DirectionsQuestion sheet={sheet} {...question} {...editing} />;
    case 'fee':
      return <FeeField column={question.column} {...editing} />;
    case 'more-distances':
      return question.columns.map((column) => {
        const name = headerOf(column);
        return (
          <SwitchField
            key={column}
            label={t`Count “${name}” as more driving`}
            value={mapping.moreDistances.includes(column)}
            onChange={() => onChange({ moreDistances: xor(mapping.moreDistances, [column]) })}
          />
        );
      });
    case 'repeats': {
      const name = headerOf(question.column);
      return (
        <SegmentedField
          label={t`Do the distances already allow for “${name}”?`}
          options={[
            { value: false, label: t`Yes, as written` },
            { value: true, label: t`No, multiply them` },
          ]}
          value={mapping.repeatsColumn !== null}
          onChange={(multiplies) =>
            onChange({ repeatsColumn: multiplies ? question.column : null })
          }
        />
      );
    }
    case 'kind':
      return (
        <KindField
          label={t`The file has both trips and pay. Which do you want now?`}
          {...editing}
        />
      );
    case 'figures':
      return (
        <KindField
          label={t`The figures could be money or distances. What does the file hold?`}
          {...editing}
        />
      );
    case 'unit':
      return <UnitField label={t`Are the distances in miles or kilometers?`} {...editing} />;
    case 'account':
      return (
        <SelectField
          label={t`The file holds several accounts. Which do you want?`}
          options={[
            { value: ALL_ACCOUNTS, label: t`All of them, as one` },
            ...question.choices.map((value) => ({ value, label: value })),
          ]}
          value={mapping.onlyAccount ?? ALL_ACCOUNTS}
          onChange={(account) =>
            onChange({ onlyAccount: account === ALL_ACCOUNTS ? null : account })
          }
        />
      );
    case 'currency': {
      const { currency } = question;
      return (
        <NumberField
          label={t`What is 1 ${currency} worth?`}
          hint={t`Without a rate, the rows in ${currency} are not imported. Leave it empty if the file lists their conversion too.`}
          unit={home}
          value={mapping.rates[currency] ?? null}
          onChange={(rate) =>
            onChange({ rates: { ...mapping.rates, [currency]: rate ?? undefined } })
          }
        />
      );
    }
  }
}

export function QuestionsSection({
  questions,
  ...shared
}: MappingProps & { questions: Question[]; preview: Preview }) {
  const { t } = useLingui();
  const asked = questionsFor(shared.mapping, questions);
  if (asked.length === 0) return null;
  return (
    <Section title={t`Please check`} gap="lg">
      <Text tone="muted">{t`The file can be read in more than one way. The likeliest is chosen.`}</Text>
      {asked.map((question, index) => (
        <QuestionField key={index} question={question} {...shared} />
      ))}
    </Section>
  );
}
