import { setPushToken } from '@mileage/core/alerts/api';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Api } from '../../api/client';
import { localSetting, type Store } from '../../db/store';
import type { Device } from '../../device/device';

const WANTS_ALERTS = localSetting('wants-alerts', z.boolean(), true);

/** `blocked`: only the system's settings can allow them. `waiting`: the server has yet to hear. */
export type AlertsStatus = 'on' | 'off' | 'blocked' | 'waiting' | 'unavailable';

interface RegistrationParts {
  api: Api;
  store: Store;
  device: Pick<Device, 'notifications' | 'location'>;
}

/** Keeps the server told whether, and where, this phone receives spending alerts. */
export function createAlertRegistration({ api, store, device }: RegistrationParts) {
  const { notifications } = device;
  const state = createStore<{ status: AlertsStatus | null }>(() => ({ status: null }));
  // In turn, so that a slow "on" can't reach the server after a later "off".
  const inTurn = pLimit(1);

  async function tellServer(): Promise<AlertsStatus> {
    const permission = await notifications.permission();
    let isOn = permission === 'granted';
    try {
      isOn &&= await store.local(WANTS_ALERTS);
      const token = isOn ? await notifications.pushToken() : null;
      await api.call(setPushToken, { token });
      if (isOn) return token ? 'on' : 'unavailable';
    } catch {
      // The app tries again when it next wakes, as it does when its connection returns.
      if (isOn) return 'waiting';
    }
    return permission === 'blocked' ? 'blocked' : 'off';
  }

  const refresh = () => inTurn(async () => state.setState({ status: await tellServer() }));

  return {
    state,
    refresh,
    turn: async (isOn: boolean) => {
      await store.setLocal(WANTS_ALERTS, isOn);
      const permission = await notifications.permission();
      if (isOn && permission === 'askable') await notifications.requestPermission();
      if (isOn && permission === 'blocked') await device.location.openSettings();
      await refresh();
    },
  };
}
