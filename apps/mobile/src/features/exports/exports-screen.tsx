import { useLingui } from '@lingui/react/macro';
import { isRegisteredIn } from '@mileage/core/books/ledger';
import { yearOf } from '@mileage/core/day';
import type { Business } from '@mileage/core/records/business';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore as useZustand } from 'zustand';
import { useBooks, useBusinesses, useToday } from '../../runtime';
import {
  Column,
  Loaded,
  Notice,
  Row,
  Screen,
  Segmented,
  SelectField,
  SwitchField,
  Text,
  YearSwitch,
} from '../../ui';
import { TaxInIncomeNotice } from '../readiness/tax-in-income';
import { TaxReadiness } from '../readiness/tax-readiness';
import { ExportButton } from './export-button';
import { ArchivePreview, MileagePreview, YearPreview } from './export-preview';
import { SalesTaxSection } from './sales-tax-section';
import { useBooksYear } from './use-books-year';
import type { ExportChoice } from './use-export';

type FileOptions = Omit<ExportChoice, 'business' | 'year'>;

const PREVIEWS = { year: YearPreview, mileage: MileagePreview, archive: ArchivePreview };

function BooksFields({ business, year }: { business: Business; year: number }) {
  const { t } = useLingui();
  const businesses = useBusinesses();
  const thisYear = yearOf(useToday());
  return (
    <Column gap="sm">
      <SelectField
        label={t({ message: 'Business', context: 'company' })}
        options={businesses.map(({ id, name }) => ({ value: id, label: name }))}
        value={business.id}
        onChange={(businessId) => router.setParams({ businessId })}
      />
      <Row justify="space-between" wrap>
        <Text variant="label">{t`Tax year`}</Text>
        <YearSwitch
          year={year}
          latest={thisYear}
          onChange={(chosen) => router.setParams({ year: chosen })}
        />
      </Row>
    </Column>
  );
}

function FormatFields({
  options,
  onChange,
}: {
  options: FileOptions;
  onChange: (options: FileOptions) => void;
}) {
  const { t } = useLingui();
  const isArchive = options.kind === 'archive';
  return (
    <Column>
      {!isArchive && (
        <Segmented
          label={t`Format`}
          options={[
            { value: 'pdf', label: 'PDF' },
            { value: 'csv', label: 'CSV' },
          ]}
          value={options.format}
          onChange={(format) => onChange({ ...options, format })}
        />
      )}
      {(isArchive || options.format === 'csv') && (
        <SwitchField
          label={t`For a spreadsheet set to French`}
          hint={t`Semicolons and decimal commas`}
          value={options.dialect === 'french'}
          onChange={(isOn) => onChange({ ...options, dialect: isOn ? 'french' : 'standard' })}
        />
      )}
    </Column>
  );
}

export function ExportsScreen() {
  const { t } = useLingui();
  const { business, year } = useBooksYear();
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  const [options, setOptions] = useState<FileOptions>({
    kind: kind === 'mileage' ? kind : 'year',
    format: 'pdf',
    dialect: 'standard',
  });
  const needsUpdate = useZustand(useBooks().sync.state, (state) => state.needsUpdate);
  const Preview = PREVIEWS[options.kind];
  const footer = year.data && <ExportButton choice={{ ...options, business, year: year.data }} />;

  return (
    <Screen title={t`Exports`} footer={footer}>
      {needsUpdate && (
        <Notice
          tone="warning"
          message={t`Update the app first. This version would leave out records that a newer one made.`}
        />
      )}
      <Loaded query={year}>
        {(year) => (
          <>
            <Column gap="lg">
              <BooksFields business={business} year={year} />
              {options.kind !== 'mileage' && <TaxInIncomeNotice business={business} year={year} />}
              <Segmented
                label={t`What to export`}
                options={[
                  { value: 'year', label: t`Year records` },
                  { value: 'mileage', label: t`Mileage log` },
                  { value: 'archive', label: t`Archive` },
                ]}
                value={options.kind}
                onChange={(chosen) => setOptions({ ...options, kind: chosen })}
              />
              <Preview business={business} year={year} />
              <FormatFields options={options} onChange={setOptions} />
            </Column>
            <TaxReadiness business={business} year={year} />
            {isRegisteredIn(business, year) && <SalesTaxSection business={business} year={year} />}
            <Text
              variant="small"
              tone="muted"
            >{t`The app organizes your records. It calculates no tax and files no return.`}</Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
