import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { BooksContext, SessionContext, useRuntime } from '../../runtime/context';
import { Column, LoadingScreen, Row, useIsWide } from '../../ui';
import { ClearedPasswordScreen } from '../accounts/cleared-password-screen';
import { SignInScreen } from '../accounts/sign-in-screen';
import { OnboardingGate } from '../onboarding/onboarding-gate';
import { Sidebar } from './navigation';
import { NotificationTaps } from './notification-taps';

function OpenBooks() {
  // Made anew for each user, so that nothing cached from the server outlives a sign-out.
  const [queryClient] = useState(() => new QueryClient());
  const isWide = useIsWide();
  const { cardReader } = useRuntime().device;
  return (
    <QueryClientProvider client={queryClient}>
      <OnboardingGate>
        <Row grow align="stretch">
          {isWide && <Sidebar />}
          <Column grow>
            <Stack screenOptions={{ headerShown: false }}>
              {/* Named first, so that a stack that starts afresh opens on Home. */}
              <Stack.Screen name="(tabs)" />
            </Stack>
          </Column>
        </Row>
        <NotificationTaps />
        <cardReader.Host />
      </OnboardingGate>
    </QueryClientProvider>
  );
}

/** Every screen under this one has a session, an open store and a business. */
export function BooksLayout() {
  const runtime = useRuntime();
  const session = useStore(runtime.account.state, (state) => state.session);
  const books = useStore(runtime.state, (state) => state.books);
  if (!session) return <SignInScreen />;
  if (!books) return <LoadingScreen />;
  return (
    <SessionContext value={session}>
      <BooksContext value={books}>
        {session.wasPasswordCleared ? <ClearedPasswordScreen /> : <OpenBooks key={books.userId} />}
      </BooksContext>
    </SessionContext>
  );
}
