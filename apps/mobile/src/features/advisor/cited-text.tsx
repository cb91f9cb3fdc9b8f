import { EntryFilter } from '@mileage/core/books/filter';
import type { Link, Part } from '@mileage/core/records/advisor-message';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { scalable, Text } from '../../ui';
import { entriesHref, entryHref } from '../transactions/links';
import { setTripsFilter, showTripsToClassify } from '../trips/filter';

export function openLink(link: Link) {
  if ('year' in link) setTripsFilter({ year: link.year });
  switch (link.to) {
    case 'entries':
      return router.push(entriesHref(EntryFilter.parse(link.params)));
    case 'entry':
      return router.push(entryHref(link.id));
    case 'trip':
      return router.push(`/trip/${link.id}`);
    case 'mileage':
      return router.push('/mileage-year');
    case 'trips-to-classify':
      return showTripsToClassify();
    case 'review':
    case 'runway':
      return router.push(`/${link.to}`);
  }
}

/** A line may otherwise break between a sign and its amount. */
const unbroken = (figure: string) => figure.replace(/^[−+]/, '$&\u2060');

/** Words in which each figure opens the records behind it. */
export function CitedText({ parts, small }: { parts: Part[]; small?: boolean }) {
  return (
    <Text variant={small ? 'small' : 'body'} tone={small ? 'muted' : 'ink'} style={styles.open}>
      {parts.map(({ text, link }, index) =>
        link ? (
          <Text
            key={index}
            role="link"
            variant={small ? 'label' : 'strong'}
            tone="accent"
            onPress={() => openLink(link)}
            style={[styles.open, styles.citation]}
          >
            {unbroken(text)}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Open lines keep a thumb from hitting the citation above or below.
  open: { lineHeight: scalable(30) },
  citation: { textDecorationLine: 'underline' },
});
