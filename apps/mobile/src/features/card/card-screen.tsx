import { useLingui } from '@lingui/react/macro';
import { firstDesign } from '@mileage/core/card/form';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useBusiness, useLive } from '../../runtime';
import { Button, Column, IconButton, Loaded, Notice, Screen, Text } from '../../ui';
import { CardFace } from './card-face';
import { CardLayout } from './card-layout';
import { PublishedSections } from './published-sections';
import { findCard } from './queries';
import { useLinkActions, usePublicUrl } from './use-link';

const openEditor = () => router.navigate('/card/edit');
const showCode = () => router.navigate('/card/code');

function Invitation() {
  const { t } = useLingui();
  return (
    <Column gap="xs">
      <Text variant="heading">{t`Never run out of cards.`}</Text>
      <Text tone="muted">
        {t`Customers scan it to call you, write to you or save you as a contact. They need no app. Nothing is public until you publish it.`}
      </Text>
    </Column>
  );
}

function PrivateNotice({ hadLink }: { hadLink: boolean }) {
  const { t } = useLingui();
  const { replace } = useLinkActions();
  return (
    <Notice
      icon={Lock}
      title={t`Only you can see this card`}
      message={
        hadLink
          ? t`When you publish it again, its link and QR code will work as before.`
          : t`Publish it to get a link and a QR code. Anyone who has them can see it.`
      }
      actions={hadLink ? [{ label: t`Replace the link`, onPress: replace }] : []}
    />
  );
}

export function CardScreen() {
  const { t } = useLingui();
  const business = useBusiness();
  const query = useLive(findCard, business.id);
  const card = query.data;
  const url = usePublicUrl(card);
  const { publish } = useLinkActions();

  function stage() {
    if (!card) return { body: <Invitation />, label: t`Design your card`, onPress: openEditor };
    if (!url) {
      const body = <PrivateNotice hadLink={card.publicSlug !== null} />;
      return { body, label: t`Publish`, onPress: publish };
    }
    const body = <PublishedSections url={url} />;
    return { body, icon: QrCode, label: t`Show the QR code`, onPress: showCode };
  }
  const { body, ...mainAction } = stage();

  return (
    <Screen
      title={t`Business card`}
      actions={card && <IconButton icon={Pencil} label={t`Edit the card`} onPress={openEditor} />}
      // Keyed, so that a tap on the next stage's button isn't lost while publishing winds up.
      footer={card !== undefined && <Button key={mainAction.label} {...mainAction} />}
    >
      <Loaded query={query}>
        {() => (
          <CardLayout card={<CardFace design={card ?? firstDesign(business)} />}>{body}</CardLayout>
        )}
      </Loaded>
    </Screen>
  );
}
