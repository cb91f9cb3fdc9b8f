import { RuntimeContext } from '@mileage/mobile/src/runtime/context';
import type { Runtime } from '@mileage/mobile/src/runtime/runtime';
import { Column, Page, size, space, Text, themedStyles } from '@mileage/mobile/src/ui';
import { Appearance } from '@mileage/mobile/src/ui/appearance';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ComponentType, useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { BankSignInSheet } from '../stand-ins/bank-sign-in';
import { DemoButton } from './demo-section';
import { PanelSections } from './sections';

const PANEL_WIDTH = 320;
const STRIP_HEIGHT = 28;

const queryClient = new QueryClient();

function Panel() {
  const styles = useStyles();
  return (
    <ScrollView role="complementary" aria-label="Dev panel" style={styles.panel}>
      <Page gap="xl" style={styles.sections}>
        <PanelSections />
      </Page>
    </ScrollView>
  );
}

/** The panel stands beside the app in a wide window, and folds into a strip in a narrow one. */
function Frame({ App }: { App: ComponentType }) {
  const styles = useStyles();
  const isBeside = useWindowDimensions().width >= size.wide + PANEL_WIDTH;
  const [isUnfolded, setIsUnfolded] = useState(false);
  return (
    <View style={[styles.frame, isBeside && styles.sideBySide]}>
      <View style={isBeside ? styles.beside : [styles.above, isUnfolded && styles.unfolded]}>
        <Pressable
          role="button"
          aria-label="Dev panel"
          disabled={isBeside}
          onPress={() => setIsUnfolded(!isUnfolded)}
          style={styles.strip}
        >
          <Text variant="caption" tone="paper" maxFontSizeMultiplier={1}>
            Dev panel{isBeside ? '' : isUnfolded ? ' ↑' : ' ↓'}
          </Text>
        </Pressable>
        {(isBeside || isUnfolded) && <Panel />}
      </View>
      <Column grow style={!isBeside && styles.belowStrip}>
        <App />
        {!isBeside && !isUnfolded && <DemoButton style={styles.demo} />}
      </Column>
    </View>
  );
}

export const withDevPanel = (App: ComponentType, runtime: Runtime) =>
  function AppWithDevPanel() {
    return (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={queryClient}>
          <Appearance>
            <Frame App={App} />
            <BankSignInSheet />
          </Appearance>
        </QueryClientProvider>
      </RuntimeContext>
    );
  };

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.wash },
  sideBySide: { flexDirection: 'row-reverse' },
  beside: { width: PANEL_WIDTH, borderLeftWidth: 1, borderColor: colors.muted },
  above: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  unfolded: { bottom: 0 },
  demo: { paddingHorizontal: space.margin, paddingVertical: space.sm },
  belowStrip: { marginTop: STRIP_HEIGHT },
  strip: {
    height: STRIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.margin,
    backgroundColor: colors.muted,
  },
  panel: { flex: 1, backgroundColor: colors.raised },
  sections: { paddingVertical: space.margin },
}));
