import { metaApi } from '@hjs/domain/api/meta';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { watchNetwork } from '@/device/network';
import { SERVER_URL } from '@/device/server-url';

import { http } from './http';

const RECHECK_MS = 4000;

let watching = false;
let checking = false;
let recheck: ReturnType<typeof setTimeout> | undefined;

function report(online: boolean) {
  clearTimeout(recheck);
  if (!watching) return;
  onlineManager.setOnline(online);
  if (!online) recheck = setTimeout(checkConnection, RECHECK_MS);
}

/** A network is not enough, as on a hospital's guest Wi-Fi: online means that our server answers. */
export function checkConnection() {
  if (!watching || checking || !focusManager.isFocused()) return;
  checking = true;
  void http
    .get(metaApi.health.path)
    .then(({ data }) => metaApi.health.answer.safeParse(data).success)
    .catch(() => false)
    .then((online) => {
      checking = false;
      report(online);
    });
}

/** Tells TanStack Query when the app is online and in front. Returns a function that stops. */
export function watchConnection() {
  watching = true;
  const recover = () => {
    if (!onlineManager.isOnline()) checkConnection();
  };
  // Replaces the library's own listener, which trusts the browser's word.
  onlineManager.setEventListener(() => undefined);
  const stopNetwork = watchNetwork(SERVER_URL + metaApi.health.path, (connected) => {
    if (connected) recover();
    else report(false);
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    recover();
  });
  return () => {
    watching = false;
    checking = false;
    clearTimeout(recheck);
    stopNetwork();
    appState.remove();
  };
}
