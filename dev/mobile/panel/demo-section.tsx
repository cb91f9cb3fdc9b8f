import { useRuntime } from '@mileage/mobile/src/runtime';
import { Button, Section, Text } from '@mileage/mobile/src/ui';
import { View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';
import { DEMO_PASSWORD, openDemoBooks } from '../open-demo-books';

const useEmail = () => useStore(useRuntime().account.state, ({ session }) => session?.user.email);

/** Shows only while nobody is signed in, so that it can't take the place of someone's books. */
export function DemoButton({ style }: ViewProps) {
  const runtime = useRuntime();
  if (useEmail() !== undefined) return null;
  return (
    <View style={style}>
      <Button
        variant="secondary"
        label="Open the demo books"
        onPress={() => openDemoBooks(runtime)}
      />
    </View>
  );
}

export function DemoSection() {
  const email = useEmail();
  const signedIn = email?.startsWith('demo-')
    ? `To watch them sync, sign in from another browser as ${email} with the password ${DEMO_PASSWORD}.`
    : 'Sign out to open them.';
  return (
    <Section title="Demo books" gap="sm">
      <Text variant="small" tone="muted" selectable>
        A US and a Canadian business, with 14 months of records. {email && signedIn}
      </Text>
      <DemoButton />
    </Section>
  );
}
