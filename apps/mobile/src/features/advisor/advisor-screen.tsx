import { useLingui } from '@lingui/react/macro';
import { remove } from '@mileage/core/records/changes';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useBusiness, useEdit, useLive, useStore } from '../../runtime';
import { IconButton, Loaded, Screen } from '../../ui';
import { Chat } from './chat';
import { Composer } from './composer';
import { listMessages } from './queries';

const PAGE = 20;

export function AdvisorScreen() {
  const { t } = useLingui();
  const store = useStore();
  const edit = useEdit();
  const businessId = useBusiness().id;
  const [limit, setLimit] = useState(PAGE);
  // One more than is shown tells whether there are earlier ones.
  const query = useLive(listMessages, businessId, limit + 1);

  async function clear() {
    const all = await listMessages(store, businessId, Number.MAX_SAFE_INTEGER);
    await edit(
      all.map(({ id }) => remove('advisorMessages', id)),
      t`Chat cleared`,
    );
  }

  const actions = Boolean(query.data?.length) && (
    <IconButton icon={Trash} label={t`Clear the chat`} onPress={clear} />
  );
  return (
    <Screen title={t`AI advisor`} scroll={false} actions={actions} footer={<Composer />}>
      <Loaded query={query}>
        {(messages) => (
          <Chat
            messages={messages.slice(-limit)}
            onShowEarlier={messages.length > limit ? () => setLimit(limit + PAGE) : undefined}
          />
        )}
      </Loaded>
    </Screen>
  );
}
