import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useInfiniteQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';

import { refusal } from '@/api/errors';
import { pagedItems, paging } from '@/api/paging';
import { renderApp, settle, tap } from '@/testing/render';

import { QueryList } from './feedback/QueryList';
import { toast } from './feedback/toast';
import { initialsOf } from './ui/Avatar';
import { Button } from './ui/Button';
import { searchOptions } from './ui/choices';
import { DateField, DateTimeField } from './ui/DateField';
import { Sheet } from './ui/Sheet';
import { Text } from './ui/Text';
import { TextField } from './ui/TextField';
import { STATE_OPTIONS } from './form/catalog-options';

test.each([
  ['Dana Reyes', 'DR'],
  ['dana m. reyes, RN, BSN', 'DR'],
  ['Sam Okafor Jr., RN', 'SO'],
  ['Élodie', 'É'],
  ['  ', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test("a state's code finds it before the names that hold those letters", () => {
  const found = searchOptions(STATE_OPTIONS, ' or').map(({ value }) => value);
  expect(found[0]).toBe('OR');
  expect(found).toContain('FL');
});

describe('Sheet', () => {
  const undo = jest.fn();
  function Notes() {
    const [open, setOpen] = useState(true);
    const [text, setText] = useState('');
    const save = () => {
      toast.success('Saved', { label: 'Undo', onPress: undo });
      setOpen(false);
    };
    return (
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Notes"
        dirty={text !== ''}
        footer={<Button label="Save" onPress={save} />}
      >
        <TextField label="Note" value={text} onChangeText={setText} />
      </Sheet>
    );
  }

  test("closes on Android's back button, and asks first once something is typed", async () => {
    await renderApp({ home: Notes });
    fireEvent.changeText(screen.getByLabelText('Note'), 'Call back');
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await tap('button', 'Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call back');

    await tap('button', 'Close');
    await tap('button', 'Discard');
    await settle(500);
    expect(screen.queryByText('Notes')).toBeNull();
  });

  test('leaves its toast behind when it closes', async () => {
    await renderApp({ home: Notes });
    await tap('button', 'Save');
    await tap('button', 'Undo');
    expect(undo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Saved')).toBeNull();
  });
});

describe('date fields', () => {
  async function pick(date) {
    if (Platform.OS === 'android') {
      jest
        .spyOn(DateTimePickerAndroid, 'open')
        .mockImplementation(({ onValueChange }) => onValueChange({}, date));
    }
    await tap('button', /^When/);
    if (Platform.OS === 'ios') {
      act(() =>
        screen.UNSAFE_getAllByProps({ display: 'inline' })[0].props.onValueChange({}, date),
      );
      await tap('button', 'Done');
    }
  }

  test('a date stays on its day, however late it is picked', async () => {
    const onChange = jest.fn();
    await renderApp({
      home: () => <DateField label="When" value="2027-03-01" onChange={onChange} />,
    });
    expect(screen.getByText('Mar 1, 2027')).toBeOnTheScreen();
    await pick(new Date(2028, 1, 29, 23, 59));
    expect(onChange.mock.calls).toEqual([['2028-02-29']]);
  });

  test('a date and time is the instant on the local clock', async () => {
    const onChange = jest.fn();
    await renderApp({
      home: () => <DateTimeField label="When" value={null} onChange={onChange} />,
    });
    await pick(new Date(2027, 6, 9, 14, 30, 45));
    expect(onChange.mock.calls).toEqual([[new Date(2027, 6, 9, 14, 30).toISOString()]]);
  });
});

describe('QueryList', () => {
  const fetchPage = jest.fn();
  function List() {
    const query = useInfiniteQuery({ ...paging, queryKey: ['list'], queryFn: fetchPage });
    return (
      <QueryList
        query={query}
        items={pagedItems(query.data)}
        keyOf={({ id }) => id}
        renderItem={({ id }) => <Text>{id}</Text>}
        empty={<Text>Nothing yet</Text>}
      />
    );
  }
  beforeEach(() => fetchPage.mockReset());

  test('shows a refusal without repeating the request, until the user tries again', async () => {
    const error = { code: 'rate_limited', message: 'Slow down.' };
    fetchPage.mockRejectedValueOnce(refusal(429, { error })).mockResolvedValue({ items: [] });
    await renderApp({ home: List });
    await settle(10_000);
    expect(screen.getByText('Slow down.')).toBeOnTheScreen();
    expect(fetchPage).toHaveBeenCalledTimes(1);

    await tap('button', 'Try again');
    expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
  });

  test('shows an item once when two pages hold it', async () => {
    fetchPage.mockImplementation(async ({ pageParam }) =>
      pageParam === 1
        ? { items: [{ id: 'row a' }, { id: 'row b' }], nextPage: 2 }
        : { items: [{ id: 'row b' }, { id: 'row c' }] },
    );
    await renderApp({ home: List });
    await screen.findByText('row c');
    expect(screen.getAllByText(/^row/)).toHaveLength(3);
  });
});
