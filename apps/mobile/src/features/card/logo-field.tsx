import { useLingui } from '@lingui/react/macro';
import type { Id } from '@mileage/core/id';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useIsOnline } from '../../runtime';
import { Button, Field, type FieldProps, IconButton, Row } from '../../ui';
import { usePickLogo } from './use-logo';

export function LogoField({ value, onChange }: Omit<FieldProps<Id | null>, 'label'>) {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  const pickLogo = usePickLogo();

  async function choose() {
    const logoId = await pickLogo();
    if (logoId) onChange(logoId);
  }

  return (
    <Field
      label={t`Logo`}
      hint={
        isOnline
          ? t`Without one, the card shows the business’s initials.`
          : t`Adding a logo needs a connection.`
      }
    >
      <Row gap="sm" align="stretch">
        <Button
          grow
          variant="secondary"
          icon={ImagePlus}
          label={value ? t`Change the logo` : t`Add a logo`}
          disabled={!isOnline}
          onPress={choose}
        />
        {value ? (
          <IconButton
            variant="secondary"
            icon={Trash}
            label={t`Remove the logo`}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
    </Field>
  );
}
