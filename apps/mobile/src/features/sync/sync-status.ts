import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { Glyph, Tone } from '../../ui';
import type { SyncState } from './sync-state';

interface Status {
  icon: Glyph;
  tone: Tone;
  label: MessageDescriptor;
  explanation: MessageDescriptor;
}

export const STATUSES = {
  synced: {
    icon: CloudCheck,
    tone: 'muted',
    label: msg`Up to date`,
    explanation: msg`Your records are saved in your account.`,
  },
  syncing: {
    icon: RefreshCw,
    tone: 'muted',
    label: msg`Syncing`,
    explanation: msg`You can keep working meanwhile.`,
  },
  offline: {
    icon: CloudOff,
    tone: 'muted',
    label: msg`Offline`,
    explanation: msg`Your work is saved on this phone, and will sync when the connection is back.`,
  },
  'signed-out': {
    icon: CloudAlert,
    tone: 'warning',
    label: msg`Sync paused`,
    explanation: msg`Your session has ended. Your work is saved on this phone, and will sync once you sign in.`,
  },
  failed: {
    icon: CloudAlert,
    tone: 'warning',
    label: msg`Sync delayed`,
    explanation: msg`The last sync didn’t finish. Your work is saved on this phone, and the app keeps trying.`,
  },
  refused: {
    icon: CloudAlert,
    tone: 'danger',
    label: msg`Needs attention`,
    explanation: msg`The changes below are only on this phone. Everything else still syncs.`,
  },
  outdated: {
    icon: CloudAlert,
    tone: 'warning',
    label: msg`Update the app`,
    explanation: msg`Some records come from a newer version of the app. Until you update, totals on this phone may be incomplete.`,
  },
} satisfies Record<string, Status>;

/** What matters most to the owner just now. A routine look for news doesn't show as syncing. */
export function statusOf(state: SyncState): keyof typeof STATUSES {
  const { phase } = state;
  if (phase === 'signed-out') return phase;
  if (state.refusedCount > 0) return 'refused';
  if (phase === 'offline' || phase === 'failed') return phase;
  if (state.unsynced > 0 || state.progress || !state.hasDownloaded) return 'syncing';
  return state.needsUpdate ? 'outdated' : 'synced';
}
