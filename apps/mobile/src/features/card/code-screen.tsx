import { useLingui } from '@lingui/react/macro';
import { cardContent } from '@mileage/core/card/content';
import Share from 'lucide-react-native/icons/share';
import { useBusiness, useLive } from '../../runtime';
import { Button, EmptyState, goBack, Loaded, Screen } from '../../ui';
import { CodeCard } from './code-card';
import { findCard } from './queries';
import { usePublicUrl } from './use-link';
import { useShare } from './use-share';

/** The card's QR code, made on the phone, so it needs no connection. */
export function CodeScreen() {
  const { t } = useLingui();
  const business = useBusiness();
  const share = useShare();
  const query = useLive(findCard, business.id);
  const url = usePublicUrl(query.data);
  const title = t`QR code`;
  const footer = url && (
    <Button
      variant="secondary"
      icon={Share}
      label={t`Share or save as a picture`}
      onPress={() => share.code(url, title)}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <Loaded query={query}>
        {(card) => {
          if (!card || !url) {
            const action = { label: t`Go back`, onPress: goBack };
            return <EmptyState title={t`Publish your card to get its QR code.`} action={action} />;
          }
          const { name, company, title, palette } = cardContent(card, business);
          return (
            <CodeCard
              url={url}
              palette={palette}
              title={name}
              subtitle={company ?? title}
              request={t`Scan to save my card`}
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}
