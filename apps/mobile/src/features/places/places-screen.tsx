import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Point } from '@mileage/core/geo';
import type { Place, PlaceKind } from '@mileage/core/records/place';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState } from 'react';
import { useBusiness, useLive } from '../../runtime';
import { type Glyph, ListRow, Loaded, Screen, Section, Text } from '../../ui';
import { stopName } from '../trips/names';
import { PlaceSheet } from './place-sheet';
import { getPlaces } from './queries';
import { KIND_WORDS } from './words';
import { WorkHoursSection } from './work-hours-section';

const ICONS: Record<PlaceKind, Glyph> = {
  home: House,
  workplace: Building,
  business: Briefcase,
  personal: Heart,
};

export function PlacesScreen() {
  const { t } = useLingui();
  const query = useLive(getPlaces, useBusiness().id);
  const [edited, setEdited] = useState<Place | Point | null>(null);
  return (
    <Screen title={t`Places and work hours`}>
      <Text tone="muted">{t`These, and the routes that you repeat, suggest what a trip was for. Nothing is classified until you accept.`}</Text>
      <Loaded query={query}>
        {({ places, unnamed }) => (
          <>
            <Section title={t`Named places`}>
              {places.map((place) => (
                <ListRow
                  key={place.id}
                  icon={ICONS[place.kind]}
                  title={place.name}
                  detail={place.purpose ?? t(KIND_WORDS[place.kind].name)}
                  onPress={() => setEdited(place)}
                />
              ))}
              {places.length === 0 && (
                <Text tone="muted">{t`Open a recorded trip to name where it starts or ends.`}</Text>
              )}
            </Section>
            {unnamed.length > 0 && (
              <Section title={t`Frequent stops to name`}>
                {unnamed.map(({ count, ...stop }) => (
                  <ListRow
                    key={JSON.stringify(stop.point)}
                    icon={MapPinPlus}
                    title={stopName(stop)}
                    detail={t`${plural(count, { one: '# recent trip', other: '# recent trips' })}`}
                    onPress={() => setEdited(stop.point)}
                  />
                ))}
              </Section>
            )}
          </>
        )}
      </Loaded>
      <WorkHoursSection />
      {edited && <PlaceSheet at={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}
