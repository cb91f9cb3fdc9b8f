import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { WHOLE_PHOTO } from '@mileage/core/receipts/crop';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { Photo } from '../../device/pictures';
import { Button, IconButton, Page, Row, Screen, Text } from '../../ui';
import { CropFrame } from './crop-frame';
import type { Scanner } from './use-scanner';

export function CropStep({ photo, scanner }: { photo: Photo; scanner: Scanner }) {
  const { t } = useLingui();
  const [cropped, setCropped] = useState({ photo, crop: WHOLE_PHOTO });
  const [isSaving, setIsSaving] = useState(false);
  if (cropped.photo !== photo) setCropped({ photo, crop: WHOLE_PHOTO });
  const count = scanner.photos.length;

  const accepting = (then: Parameters<Scanner['accept']>[2]) => ({
    grow: true,
    disabled: isSaving,
    onPress() {
      setIsSaving(true);
      return scanner.accept(photo, cropped.crop, then).finally(() => setIsSaving(false));
    },
  });

  const footer = (
    <Row gap="sm" align="stretch" wrap>
      {count > 1 && (
        <Button variant="secondary" label={t`Use all ${count}`} {...accepting('the-rest-whole')} />
      )}
      {count === 1 && !scanner.isSingle && (
        <Button variant="secondary" icon={Camera} label={t`Add another`} {...accepting('camera')} />
      )}
      <Button label={t`Use photo`} {...accepting('next')} />
    </Row>
  );

  return (
    <Screen
      title={t`${plural(count, { one: 'Crop the photo', other: 'Crop # photos' })}`}
      actions={
        <IconButton
          icon={Trash}
          label={t`Discard this photo`}
          disabled={isSaving}
          onPress={() => scanner.reject(photo)}
        />
      }
      scroll={false}
      footer={footer}
    >
      <Page>
        <Text
          variant="small"
          tone="muted"
        >{t`Drag the corners to leave out what isn’t the receipt.`}</Text>
      </Page>
      <CropFrame
        photo={photo}
        crop={cropped.crop}
        onChange={(change) => setCropped((last) => ({ ...last, crop: change(last.crop) }))}
      />
    </Screen>
  );
}
