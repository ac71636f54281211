import { metaApi } from '@hjs/domain/api/meta';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { useQuestion } from '@/components/feedback/confirm';
import { toast } from '@/components/feedback/toast';
import { useModals } from '@/components/layout/QueuedModal';
import { usePendingPath } from '@/routes/open-path';
import { useSessionStore } from '@/store/session';

import { fakeApi } from './fake-api';
import { resetModals } from './fake-modal';
import { notificationCenter } from './fake-notifications';
import { resetPhone } from './phone';

// Timers are fake, so this is how far a `findBy` may move the clock, and costs no real time.
configure({ asyncUtilTimeout: 2500 });

beforeEach(async () => {
  jest.clearAllTimers();
  resetPhone();
  resetModals();
  notificationCenter.reset();
  await AsyncStorage.clear();
  for (const store of [useSessionStore, usePendingPath, useQuestion, useModals]) {
    store.setState(store.getInitialState(), true);
  }
  toast.hide();
  onlineManager.setOnline(true);
  // A socket that never opens, unless the test calls `serveChat`.
  globalThis.WebSocket = class {
    close = jest.fn();
  };
  fakeApi.reset();
  fakeApi.on(metaApi.health, { status: 'ok' });
  fakeApi.on(metaApi.get, { sampleData: false, platformSignIn: [] });
});
