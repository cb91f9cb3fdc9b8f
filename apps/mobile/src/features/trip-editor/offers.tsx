import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../ui';

/** One line of chips, which can be tapped while the keyboard is open. */
export const Offers = ({ children }: { children: ReactNode }) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    contentContainerStyle={styles.offers}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({ offers: { columnGap: space.sm } });
