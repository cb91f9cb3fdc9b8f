import { useLingui } from '@lingui/react/macro';
import { firstDesign } from '@mileage/core/card/form';
import { paletteOf } from '@mileage/core/card/palette';
import { REVIEW_WORDS, type ReviewCard, STARS } from '@mileage/core/card/review-card';
import { formatWebAddress } from '@mileage/core/card/web-address';
import { LANGUAGE_NAMES, LANGUAGES } from '@mileage/core/language';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { Linking } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useBusiness, useLive } from '../../runtime';
import { IconButton, ListRow, Loaded, Screen, Section, SegmentedField, useFormat } from '../../ui';
import { CardLayout } from './card-layout';
import { CodeCard } from './code-card';
import { findCard } from './queries';
import { ReviewLinkForm } from './review-link-form';
import { useShare } from './use-share';

function ReviewCode({ url, palette, businessName, language }: ReviewCard) {
  const { question, request } = REVIEW_WORDS[language];
  const stars = (
    <Svg width={STARS.width} height={STARS.height}>
      <Path d={STARS.path} fill={palette.onFill} />
    </Svg>
  );
  return (
    <CodeCard
      url={url}
      palette={palette}
      emblem={stars}
      title={question}
      subtitle={businessName}
      request={request}
    />
  );
}

function ReviewKit(parts: Omit<ReviewCard, 'language'>) {
  const { t } = useLingui();
  const share = useShare();
  const [language, setLanguage] = useState(useFormat().language);
  const card = { ...parts, language };
  return (
    <CardLayout card={<ReviewCode {...card} />}>
      <Section title={t`Print or share`}>
        <ListRow
          icon={Store}
          title={t`Counter sign`}
          detail={t`A PDF that stands when folded in half`}
          onPress={() => share.sign(card, 'counter')}
        />
        <ListRow
          icon={Truck}
          title={t`Van sign`}
          detail={t`A PDF that stays sharp at any size`}
          onPress={() => share.sign(card, 'van')}
        />
        <ListRow
          icon={Share}
          title={t`Share or save as a picture`}
          onPress={() => share.code(card.url, t`Review QR`)}
        />
        <ListRow
          icon={ExternalLink}
          title={t`Try the link`}
          detail={formatWebAddress(card.url)}
          onPress={() => Linking.openURL(card.url)}
        />
      </Section>
      <SegmentedField
        label={t`Your customers’ language`}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={setLanguage}
      />
    </CardLayout>
  );
}

export function ReviewCardScreen() {
  const { t } = useLingui();
  const business = useBusiness();
  const query = useLive(findCard, business.id);
  const [isEditing, setIsEditing] = useState(false);
  const url = business.reviewUrl;
  if (isEditing || !url)
    return <ReviewLinkForm key={business.id} onDone={() => setIsEditing(false)} />;

  const edit = (
    <IconButton
      icon={Pencil}
      label={t`Change the review page`}
      onPress={() => setIsEditing(true)}
    />
  );
  return (
    <Screen title={t`Review QR`} actions={edit}>
      <Loaded query={query}>
        {(card) => {
          const { color } = card ?? firstDesign(business);
          return <ReviewKit url={url} businessName={business.name} palette={paletteOf(color)} />;
        }}
      </Loaded>
    </Screen>
  );
}
