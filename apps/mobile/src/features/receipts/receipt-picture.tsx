import { useLingui } from '@lingui/react/macro';
import { Refusal } from '@mileage/core/api/refusal';
import type { Size } from '@mileage/core/receipts/api';
import type { Receipt } from '@mileage/core/records/receipt';
import { useQuery } from '@tanstack/react-query';
import { Image, View } from 'react-native';
import { errorMessage } from '../../api/error-message';
import { useApi, useLive, useStore } from '../../runtime';
import {
  Button,
  Column,
  Loading,
  Notice,
  size,
  space,
  Text,
  themedStyles,
  useIsWide,
} from '../../ui';
import { fetchPictureUri } from './files';
import { findRefusal } from './queries';
import { ZoomablePicture } from './zoomable-picture';

const KEEP_IN_MEMORY_MS = 60_000;

const sizeOf = (uri: string) =>
  new Promise<Size>((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
  );

function Picture({ receipt, height }: { receipt: Receipt; height: number }) {
  const { t } = useLingui();
  const styles = useStyles();
  const sources = { store: useStore(), api: useApi() };
  // The server draws a PDF's pages as it reads them.
  const isDrawn = receipt.format === 'jpg' || receipt.ocrStatus === 'done';
  const { data, error, refetch } = useQuery({
    queryKey: ['receipt-picture', receipt.id],
    async queryFn({ signal }) {
      const uri = await fetchPictureUri(sources, receipt, { signal });
      return { uri, ...(await sizeOf(uri)) };
    },
    enabled: isDrawn,
    networkMode: 'always',
    retry: false,
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: KEEP_IN_MEMORY_MS,
  });

  if (data ?? (isDrawn && !error)) {
    return (
      <View style={[styles.frame, { height }]}>
        {data ? <ZoomablePicture {...data} /> : <Loading />}
      </View>
    );
  }

  function reason() {
    if (receipt.ocrStatus === 'failed' && !isDrawn) return t`This PDF can’t be shown here.`;
    if (!isDrawn) return t`The PDF shows here once it has been read.`;
    const isElsewhere = error instanceof Refusal && error.code === 'not-found';
    return isElsewhere
      ? t`The phone that took this photo hasn’t sent it yet.`
      : errorMessage(error);
  }
  return (
    <Column align="center" style={[styles.frame, styles.reason, { minHeight: height }]}>
      <Text variant="small" tone="muted">
        {reason()}
      </Text>
      {error && <Button variant="quiet" label={t`Try again`} onPress={() => refetch()} />}
    </Column>
  );
}

export function ReceiptPicture({ receipt, isTall }: { receipt: Receipt; isTall?: boolean }) {
  const { t } = useLingui();
  const height = useIsWide() ? 560 : isTall ? 420 : 220;
  const { data: refusal } = useLive(findRefusal, receipt.id);
  return (
    <Column gap="sm">
      {refusal && (
        <Notice
          tone="danger"
          title={t`This file is only on this phone`}
          message={errorMessage(new Refusal(refusal))}
        />
      )}
      <Picture receipt={receipt} height={height} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: size.radius,
    backgroundColor: colors.wash,
  },
  reason: { padding: space.lg },
}));
