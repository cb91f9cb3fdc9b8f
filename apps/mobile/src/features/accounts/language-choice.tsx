import { useLingui } from '@lingui/react/macro';
import { LANGUAGE_NAMES, LANGUAGES } from '@mileage/core/language';
import { useRuntime } from '../../runtime';
import { Segmented, showError, useFormat } from '../../ui';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageChoice() {
  const { t } = useLingui();
  const { account } = useRuntime();
  const { language } = useFormat();
  return (
    <Segmented
      label={t`Language`}
      options={OPTIONS}
      value={language}
      onChange={(chosen) => void account.chooseLanguage(chosen).catch(showError)}
    />
  );
}
