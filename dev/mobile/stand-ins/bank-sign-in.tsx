import type { BankSignIn } from '@mileage/mobile/src/device/bank-sign-in';
import { Button, Text } from '@mileage/mobile/src/ui';
import { SheetFrame } from '@mileage/mobile/src/ui/sheet-frame';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { callDevServer } from '../dev-server';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const useSheet = create<{ institution: string; answer: (signsIn: boolean) => void } | null>(
  () => null,
);

export const bankSignIn: BankSignIn = {
  async open(linkToken) {
    const sheet = await callDevServer<{ institution: string }>('/dev/bank/sheet', { linkToken });
    const signsIn = await new Promise<boolean>((answer) => useSheet.setState({ ...sheet, answer }));
    useSheet.setState(null);
    if (!signsIn) return null;
    return (await callDevServer<{ publicToken: string }>('/dev/bank/sign-in', { linkToken }))
      .publicToken;
  },
};

/** Takes the place of Plaid Link, which only a phone can show. */
export function BankSignInSheet() {
  const sheet = useSheet();
  if (!sheet) return null;
  const { institution, answer } = sheet;
  return (
    <SafeAreaInsetsContext value={NO_INSETS}>
      <SheetFrame
        title={institution}
        onClose={() => answer(false)}
        footer={<Button label="Sign in and allow" onPress={() => answer(true)} />}
      >
        <Text>
          This bank is a stand-in, and needs no password. On a phone, Plaid’s sheet opens here to
          find your bank and sign in.
        </Text>
      </SheetFrame>
    </SafeAreaInsetsContext>
  );
}
