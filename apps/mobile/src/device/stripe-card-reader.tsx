import {
  ErrorCode,
  type StripeError,
  StripeTerminalProvider,
  useStripeTerminal,
} from '@stripe/stripe-terminal-react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import pLimit from 'p-limit';
import { createRef, useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import type { CardReader, Charge, Obstacle, Seller, TapOutcome } from './card-reader';

type Terminal = ReturnType<typeof useStripeTerminal>;

/** Android 13's API level, and iOS's major version. Apple raises its minimum about once a year. */
const OLDEST_SYSTEM = Platform.OS === 'android' ? 33 : 18;

/** Only for logs: the app puts the SDK's error codes into its own words. */
const ERROR_LOCALE = { type: 'hardcoded', locale: 'en-US' } as const;

const OBSTACLES: Partial<Record<ErrorCode, Obstacle>> = {
  [ErrorCode.TAP_TO_PAY_UNSUPPORTED_DEVICE]: 'no-nfc',
  [ErrorCode.TAP_TO_PAY_NFC_DISABLED]: 'nfc-off',
  [ErrorCode.TAP_TO_PAY_UNSUPPORTED_ANDROID_VERSION]: 'old-system',
  [ErrorCode.TAP_TO_PAY_UNSUPPORTED_PROCESSOR]: 'unsupported',
  [ErrorCode.UNSUPPORTED_OPERATION]: 'unsupported',
  [ErrorCode.TAP_TO_PAY_DEVICE_TAMPERED]: 'insecure',
  [ErrorCode.TAP_TO_PAY_INSECURE_ENVIRONMENT]: 'insecure',
  [ErrorCode.TAP_TO_PAY_DEBUG_NOT_SUPPORTED]: 'insecure',
  [ErrorCode.LOCATION_SERVICES_DISABLED]: 'no-location',
};

/** After any other error, only the server can say whether the card was charged. */
const SURELY_NOT_CHARGED: Partial<Record<ErrorCode, TapOutcome>> = {
  ...OBSTACLES,
  [ErrorCode.DECLINED_BY_STRIPE_API]: 'declined',
  [ErrorCode.DECLINED_BY_READER]: 'declined',
  [ErrorCode.CARD_NOT_SUPPORTED]: 'declined',
  [ErrorCode.CANCELED]: 'not-read',
  [ErrorCode.CANCELED_BY_READER]: 'not-read',
  [ErrorCode.CARD_READ_TIMED_OUT]: 'not-read',
};

function obstacleOrThrow(error: StripeError): Obstacle {
  const obstacle = OBSTACLES[error.code];
  if (!obstacle) throw new Error(error.code, { cause: error });
  return obstacle;
}

async function charge(terminal: Terminal, clientSecret: string): Promise<TapOutcome> {
  const { paymentIntent, error } = await terminal.retrievePaymentIntent(clientSecret);
  if (error) return obstacleOrThrow(error);
  // An earlier try can go through without our hearing of it.
  if (paymentIntent.status === 'succeeded') return 'approved';
  const result = await terminal.processPaymentIntent({ paymentIntent });
  if (result.error) return SURELY_NOT_CHARGED[result.error.code] ?? 'unknown';
  return result.paymentIntent.status === 'succeeded' ? 'approved' : 'unknown';
}

/** Tap to Pay through Stripe Terminal. Its SDK offers only a hook, which `Host` holds for us. */
export function stripeCardReader(): CardReader {
  const terminalRef = createRef<Terminal>();
  // The SDK takes one command at a time.
  const inTurn = pLimit(1);
  let current: Seller | undefined;
  let readyFor: Seller['id'] | undefined;
  let connectedAt: Charge['locationId'] | undefined;

  const tokenProvider = () => current?.fetchToken() ?? Promise.reject(new Error('No seller'));

  async function disconnect(terminal: Terminal) {
    if ((await terminal.getConnectionStatus()) !== 'notConnected')
      await terminal.disconnectReader();
  }

  /** The SDK keeps one account's credentials, so they are dropped when the business changes. */
  async function prepare(terminal: Terminal, seller: Seller): Promise<Obstacle | null> {
    if (parseInt(String(Platform.Version)) < OLDEST_SYSTEM) return 'old-system';
    if (Platform.OS === 'ios' && seller.region === 'PR') return 'unsupported';
    current = seller;
    if (readyFor !== seller.id) {
      if (readyFor) await disconnect(terminal);
      const { error } = await (readyFor
        ? terminal.clearCachedCredentials()
        : terminal.initialize());
      if (error) return obstacleOrThrow(error);
      readyFor = seller.id;
    }
    const { error } = await terminal.supportsReadersOfType({
      deviceType: 'tapToPay',
      discoveryMethod: 'tapToPay',
    });
    return error ? (OBSTACLES[error.code] ?? 'unsupported') : null;
  }

  async function connect(terminal: Terminal, { name }: Seller, locationId: string) {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'no-location';
    const isConnected = (await terminal.getConnectionStatus()) === 'connected';
    if (isConnected && connectedAt === locationId) return null;
    await disconnect(terminal);
    const { error } = await terminal.easyConnect({
      discoveryMethod: 'tapToPay',
      locationId,
      merchantDisplayName: name,
    });
    if (error) return obstacleOrThrow(error);
    connectedAt = locationId;
    return null;
  }

  const withTerminal = <Result,>(work: (terminal: Terminal) => Promise<Result>) =>
    inTurn(() => {
      if (!terminalRef.current) throw new Error('The card reader’s Host is not mounted');
      return work(terminalRef.current);
    });

  function TerminalHolder() {
    const terminal = useStripeTerminal();
    useImperativeHandle(terminalRef, () => terminal);
    return null;
  }

  return {
    Host: () => (
      <StripeTerminalProvider tokenProvider={tokenProvider} localeConfig={ERROR_LOCALE}>
        <TerminalHolder />
      </StripeTerminalProvider>
    ),
    obstacle: (seller) => withTerminal((terminal) => prepare(terminal, seller)),
    collect: (seller, { clientSecret, locationId }) =>
      withTerminal(
        async (terminal) =>
          (await prepare(terminal, seller)) ??
          (await connect(terminal, seller, locationId)) ??
          charge(terminal, clientSecret),
      ),
  };
}
