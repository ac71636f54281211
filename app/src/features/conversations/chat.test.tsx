import { conversationsApi } from '@hjs/domain/api/conversations';
import { invitesApi } from '@hjs/domain/api/invites';
import { LIMITS } from '@hjs/domain/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { clearLocalData } from '@/store/local-data';
import { expireSession, startSession } from '@/store/session';
import { candidate, recruiter } from '@/testing/accounts';
import { controlAppState } from '@/testing/app-state';
import { fakeApi, refuse } from '@/testing/fake-api';
import { CONVERSATION_ID, serveChat } from '@/testing/fake-chat';
import { serveInbox } from '@/testing/fake-inbox';
import { notificationCenter, runBackgroundTasks } from '@/testing/fake-notifications';
import { phone } from '@/testing/phone';
import { relaunchApp, renderApp, settle, tap } from '@/testing/render';

import { STALL_MS } from './connection';
import { useDrafts } from './drafts';
import { MOST_TRIES } from './outbox-sender';
import { ANSWER_MS, HEARTBEAT_MS } from './transport';

const path = `/conversations/${CONVERSATION_ID}`;
let server, inbox, moveTo;

beforeEach(async () => {
  await clearLocalData();
  focusManager.setFocused(true);
  notificationCenter.permission = 'granted';
  [server, inbox, moveTo] = [serveChat(), serveInbox(), controlAppState()];
});

async function write(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await tap('button', 'Send');
}
const framesOf = (type) => server.received.filter((frame) => frame.type === type);
const storedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('outbox'));

test('a draft outlives a restart, but not its sending or a sign-out', async () => {
  const draftAfterRestart = async () => {
    await settle();
    act(() => useDrafts.setState({}, true));
    await relaunchApp({ path });
    return screen.getByLabelText('Message').props.value;
  };
  await renderApp({ path });
  fireEvent.changeText(screen.getByLabelText('Message'), 'Is it 3 × 12?');
  expect(await draftAfterRestart()).toBe('Is it 3 × 12?');

  await tap('button', 'Send');
  expect(await draftAfterRestart()).toBe('');

  fireEvent.changeText(screen.getByLabelText('Message'), 'One more thing');
  await act(clearLocalData);
  expect(await draftAfterRestart()).toBe('');
});

describe('notifications', () => {
  const reply = () => {
    inbox.add({ title: 'Sample Recruiter', body: 'Can you start in March?', url: path });
    server.store('Can you start in March?');
  };

  test('check 9: a reply reaches a backgrounded app, and its tap opens the conversation', async () => {
    await renderApp();
    await moveTo('background');
    reply();
    act(() => server.tell({ type: 'notifications' }));
    await settle();
    expect(notificationCenter.titles()).toEqual(['Sample Recruiter']);

    act(() => notificationCenter.tap());
    await moveTo('active');
    expect(await screen.findByText('Can you start in March?')).toBeOnTheScreen();
    expect(framesOf('message.read')).toMatchObject([{ seq: 1 }]);
  });

  test('check 9: the tap also opens it when the app had been closed', async () => {
    await renderApp();
    await moveTo('background');
    reply();
    await act(runBackgroundTasks);
    notificationCenter.lastResponse = { notification: [...notificationCenter.tray.values()][0] };
    await moveTo('active');
    await relaunchApp();
    expect(await screen.findByText('Can you start in March?')).toBeOnTheScreen();
  });

  test('"open" is renewed in front and ends behind, where nothing is marked read', async () => {
    await renderApp({ path });
    await settle(LIMITS.conversationOpenSeconds * 1000 - 1000);
    expect(framesOf('conversation.open')).toHaveLength(3);
    await moveTo('background');
    act(() => server.tell({ type: 'message.new', ...server.store('Unseen') }));
    await settle(60_000);
    expect(framesOf('conversation.open')).toHaveLength(3);
    expect([framesOf('conversation.close').length, framesOf('message.read').length]).toEqual([
      1, 0,
    ]);
  });
});

describe('the outbox', () => {
  test('check 10: messages written offline wait through a restart, then go out once', async () => {
    await renderApp({ path });
    [server.reachable, server.sockets[0].dead, fakeApi.network] = [false, true, 'offline'];
    await write('one');
    await relaunchApp({ path });
    await write('two');
    expect(screen.getAllByText('Pending')).toHaveLength(2);

    [server.reachable, fakeApi.network] = [true, 'up'];
    await settle(60_000);
    expect(screen.getAllByText(/· Sent$/)).toHaveLength(2);
    expect(framesOf('message.send').map(({ text }) => text)).toEqual(['one', 'two']);
    expect(await storedKeys()).toEqual([]);
  });

  test('unanswered sends fail together, and Retry keeps their order', async () => {
    await renderApp({ path });
    server.takesMessages = false;
    await write('one');
    await write('two');
    await settle(MOST_TRIES * (ANSWER_MS + 30_000));
    expect(framesOf('message.send').map(({ text }) => text)).toEqual(Array(MOST_TRIES).fill('one'));
    expect(screen.getAllByText(/^Not sent/)).toHaveLength(2);

    server.takesMessages = true;
    fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]);
    await settle();
    expect(server.texts()).toEqual(['one', 'two']);
  });

  test('a message that the phone cannot store is not sent, and its text stays', async () => {
    await renderApp({ path });
    await settle(1000);
    fireEvent.changeText(screen.getByLabelText('Message'), 'precious');
    await settle();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Full.'));
    await tap('button', 'Send');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('precious');
    expect(framesOf('message.send')).toEqual([]);
  });

  test.each([
    ['its owner returns', candidate, ['waiting']],
    ['another account signs in', recruiter, []],
  ])('after an expired session, when %s', async (_, me, sent) => {
    server.reachable = false;
    await renderApp({ path });
    await write('waiting');
    act(() => expireSession(`token-${candidate.user.id}`));
    await settle();
    screen.unmount();
    server.reachable = true;
    await renderApp({ me });
    expect([server.texts(), await storedKeys()]).toEqual([sent, []]);
  });
});

describe('the socket', () => {
  test('a receipt is sent on each new socket until it is confirmed, and then no more', async () => {
    await renderApp({ path });
    server.sockets[0].dead = true;
    const data = JSON.stringify({ type: 'message.new', ...server.store('Again') });
    act(() => server.sockets[0].onmessage({ data }));
    await settle();
    await tap('button', 'Back');
    await settle(HEARTBEAT_MS + ANSWER_MS + 1000);
    await relaunchApp();
    expect(framesOf('message.read').filter(({ seq }) => seq === 1)).toHaveLength(1);
    expect(await AsyncStorage.getItem(`read:${CONVERSATION_ID}`)).toBeNull();
  });

  test('a short break shows no notice, and a long one does until the socket is back', async () => {
    const notice = () => screen.queryAllByText(/Chat can't connect/);
    server.reachable = false;
    await renderApp({ path });
    expect(notice()).toHaveLength(0);
    await settle(STALL_MS);
    expect(notice()).toHaveLength(1);
    server.reachable = true;
    await settle(30_000);
    expect(notice()).toHaveLength(0);
  });

  test('a silent death is found by the heartbeat, and what was missed is fetched by cursor', async () => {
    server.store('before');
    await renderApp({ path });
    server.sockets[0].dead = true;
    server.store('missed');
    await settle(HEARTBEAT_MS + ANSWER_MS + 1000);
    expect(await screen.findByText('missed')).toBeOnTheScreen();
    expect(fakeApi.callsTo(conversationsApi.messages).at(-1).query.after).toBe(1);
  });

  test('a gap in the numbers is filled, and a long absence starts again at the end', async () => {
    server.store('first');
    await renderApp({ path });
    server.store('skipped');
    act(() => server.tell({ type: 'message.new', ...server.store('third') }));
    expect(await screen.findByText('skipped')).toBeOnTheScreen();

    for (let n = 1; n <= 2 * LIMITS.messagesPageSize; n++) server.store(`note ${n}`);
    act(() => server.tell({ type: 'resync' }));
    expect(await screen.findByText('note 200')).toBeOnTheScreen();
    expect(framesOf('message.read').at(-1).seq).toBe(203);
  });

  test('retries back off, and coming to the front does not wait for them', async () => {
    server.reachable = false;
    await renderApp();
    await settle(120_000);
    expect(server.sockets.length).toBeGreaterThan(6);
    expect(server.sockets.length).toBeLessThan(16);
    await moveTo('background');
    server.reachable = true;
    await moveTo('active');
    expect(framesOf('auth')).toHaveLength(1);
  });
});

test('the draft and the queued message that 0.1.0 stored still open', async () => {
  await renderApp();
  const [senderId, conversationId] = [candidate.user.id, CONVERSATION_ID];
  const queued = { senderId, conversationId, clientId: 'old', text: 'Queued', queuedAt: 1 };
  await AsyncStorage.setItem(`outbox:${senderId}:old`, JSON.stringify(queued));
  await AsyncStorage.setItem(`draft:${conversationId}`, 'Typed');
  await relaunchApp({ path });
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Typed');
  expect(server.texts()).toEqual(['Queued']);
});

test('only web addresses are links', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  server.store('See example.org/pay, not tel:5551234, file:///etc or me@example.org');
  await renderApp({ path });
  fireEvent.press(await screen.findByRole('link'));
  expect(openURL.mock.calls).toEqual([['https://example.org/pay']]);
});

test('an invite link that launches the app is accepted once and opens the conversation', async () => {
  fakeApi.on(invitesApi.accept, { conversationId: CONVERSATION_ID });
  phone.launchUrl = 'https://jobs.example.org/i/secret';
  await renderApp();
  expect(await screen.findByRole('heading', { name: 'Sample Recruiter' })).toBeOnTheScreen();
  expect(fakeApi.callsTo(invitesApi.accept)).toMatchObject([{ params: { token: 'secret' } }]);
});

test('an invite waits through a change of account', async () => {
  fakeApi.on(invitesApi.accept, refuse(409, 'confirm_required', 'It was sent to another address.'));
  phone.launchUrl = 'https://jobs.example.org/i/secret';
  await renderApp();
  await tap('button', 'Use another account');
  await tap('button', 'Sign out');
  expect(await screen.findByText('Your invite opens once you have signed in.')).toBeOnTheScreen();

  fakeApi.on(invitesApi.accept, { conversationId: CONVERSATION_ID });
  await act(() => startSession({ token: `token-${candidate.user.id}`, user: candidate.user }));
  expect(await screen.findByRole('heading', { name: 'Sample Recruiter' })).toBeOnTheScreen();
});
