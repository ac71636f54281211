import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import {
  DeviceEventEmitter,
  Dimensions,
  Modal,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';

import { openPath } from '@/routes/open-path';
import { renderApp, settle, tap } from '@/testing/render';

import { Banner } from './feedback/Banner';
import { confirm } from './feedback/confirm';
import { toast } from './feedback/toast';
import { Screen } from './layout/Screen';
import { Button } from './ui/Button';
import { PickerField } from './ui/PickerField';
import { Sheet } from './ui/Sheet';
import { Text } from './ui/Text';

afterEach(() => jest.restoreAllMocks());

function OpenSheet({ title, dirty = false, children = null }) {
  const [open, setOpen] = useState(true);
  return (
    <Sheet open={open} title={title} dirty={dirty} onClose={() => setOpen(false)}>
      {children}
    </Sheet>
  );
}

const picker = (
  <PickerField
    label="Shift"
    options={[{ value: 'day', label: 'Day' }]}
    value={null}
    onChange={jest.fn()}
  />
);
const modals = () => screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);

describe('sheets', () => {
  test('one that opens beside another waits, and holds up neither its picker nor a toast', async () => {
    const home = () => (
      <>
        <OpenSheet title="First">{picker}</OpenSheet>
        <OpenSheet title="Second" />
      </>
    );
    await renderApp({ home });
    expect(modals()).toEqual(['First']);

    await tap('button', 'Shift');
    act(() => toast.info('Hello'));
    expect(modals()).toEqual(['First', 'Shift']);
    expect(await screen.findByText('Hello')).toBeOnTheScreen();

    await tap('radio', 'Day');
    await settle(200);
    await tap('button', 'Close');
    await settle(300);
    await settle(200);
    expect(modals()).toEqual(['Second']);
  });

  test('a sheet, a question and a sheet that follow each other at once are all shown', async () => {
    function Chain() {
      const [sheet, setSheet] = useState('First');
      const next = async () => {
        setSheet('');
        await confirm({ title: 'Add Nevada?', confirmLabel: 'Add', cancelLabel: 'Not now' });
        setSheet('Last');
      };
      return (
        <Sheet key={sheet} open={sheet !== ''} title={sheet} onClose={jest.fn()}>
          <Button label="Save" onPress={next} />
        </Sheet>
      );
    }
    await renderApp({ home: Chain });
    await tap('button', 'Save');
    await tap('button', 'Not now');
    await settle(500);
    expect(modals()).toEqual(['Last']);
  });

  test('one that opens with another inside it is shown first', async () => {
    const home = () => (
      <OpenSheet title="Outer">
        <OpenSheet title="Inner" />
      </OpenSheet>
    );
    await renderApp({ home });
    await settle();
    expect(modals()).toEqual(['Outer', 'Inner']);
  });

  test('they close, from the top down, for the screen that a notification opens', async () => {
    await renderApp({ home: () => <OpenSheet title="Filters">{picker}</OpenSheet> });
    await tap('button', 'Shift');
    act(() => openPath('/feed'));
    await settle(300);
    expect(modals()).toEqual(['Filters']);
    await settle(200);
    await settle(300);
    expect(modals()).toEqual([]);
  });

  test('one with typed text asks first, and only once', async () => {
    await renderApp({ home: () => <OpenSheet title="Notes" dirty /> });
    act(() => openPath('/feed'));
    await tap('button', 'Keep editing');
    await settle(500);
    expect(modals()).toEqual(['Notes']);
  });
});

test.each([
  ['behind the keyboard', 500, 52, [[{ y: 284 }]]],
  ['taller than the room', 500, 400, [[{ y: 468 }]]],
  ['in view', 100, 52, []],
])('an input that is %s ends up in view', async (_, top, height, scrolls) => {
  await renderApp({ home: () => <Screen header={null}>{null}</Screen> });
  const view = screen.UNSAFE_getByType(ScrollView);
  const { scrollTo } = view.instance;
  scrollTo.mockClear();
  if (view.props.innerViewRef) view.props.innerViewRef.current = {};
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_to, report) => report(0, top, 300, height) });

  fireEvent(view, 'layout', { nativeEvent: { layout: { height: 300 } } });
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  await settle();
  // Android's own scroll view does it.
  expect(scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? scrolls : []);
  act(() => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates }));
});

test.each([
  [1, false],
  [2, true],
])(
  'at %d times the text size, actions give way to the content: %s',
  async (fontScale, givesWay) => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, height: 640, scale: 2, fontScale });
    const footer = <Banner message="Private" action={{ label: 'Preview', onPress: jest.fn() }} />;
    const home = () => (
      <Sheet open title="Apply" onClose={jest.fn()} footer={footer}>
        {null}
      </Sheet>
    );
    await renderApp({ home });
    const scrolling = within(screen.UNSAFE_getByType(ScrollView));
    expect(scrolling.queryByText('Private') !== null).toBe(givesWay);
  },
);

test("a tab's label grows with the system's text, and iOS can enlarge it further", async () => {
  await renderApp();
  expect(screen.getByText('Feed').props.allowFontScaling).not.toBe(false);
  expect(screen.getByText('Feed').props.maxFontSizeMultiplier).toBeGreaterThan(1);
  expect(screen.getByRole('tab', { name: 'Feed' }).props).toMatchObject({
    accessibilityShowsLargeContentViewer: true,
    accessibilityLargeContentTitle: 'Feed',
  });
});

test('the stored cache stays within what Android can read, and keeps the smaller answers', async () => {
  function Kept({ name, text }) {
    useQuery({ queryKey: [name], queryFn: () => text, meta: { persist: true } });
    return <Text>{name}</Text>;
  }
  const home = () => (
    <>
      <Kept name="long-notes" text={'看'.repeat(600_000)} />
      <Kept name="the-brief" text={'a'.repeat(400_000)} />
    </>
  );
  await renderApp({ home });
  await settle(500);
  const stored = await AsyncStorage.getItem('query-cache');
  expect(Buffer.byteLength(stored)).toBeLessThan(2 * 1024 * 1024);
  const keys = JSON.parse(stored).clientState.queries.map(({ queryKey }) => queryKey[0]);
  expect(keys).toEqual(expect.arrayContaining(['me', 'the-brief']));
});
