import { momentAt } from '@hjs/domain/rules/calendar';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useInfiniteQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';

import { refusal } from '@/api/errors';
import { pagedItems, paging } from '@/api/paging';
import { controlAppState } from '@/testing/app-state';
import { phone } from '@/testing/phone';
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
import { PROFESSION_OPTIONS, STATE_OPTIONS } from './form/catalog-options';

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

test.each([
  ['x-ray', 'imaging_tech'],
  ['Doctor', 'physician'],
  ['PT', 'physical_therapist'],
  ['ultrasound', 'sonographer'],
])('the role picker finds %s first', (typed, role) => {
  expect(searchOptions(PROFESSION_OPTIONS, typed)[0].value).toBe(role);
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
  /** Like the real pickers, answers with the moment of that clock reading in the picker's zone. */
  async function pick(dateTime) {
    const answer = ({ onValueChange, timeZoneName = phone.timeZone }) =>
      onValueChange({}, momentAt(dateTime, timeZoneName));
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(answer);
    await tap('button', /^When/);
    if (Platform.OS === 'ios') {
      act(() => answer(screen.UNSAFE_getAllByProps({ display: 'inline' })[0].props));
      await tap('button', 'Done');
    }
  }

  test.each(['00:00', '23:59'])('a date that is picked at %s stays on its day', async (time) => {
    const onChange = jest.fn();
    phone.timeZone = time === '00:00' ? 'Pacific/Guam' : 'Pacific/Honolulu';
    await renderApp({
      home: () => <DateField label="When" value="2027-03-01" onChange={onChange} />,
    });
    expect(screen.getByText('Mar 1, 2027')).toBeOnTheScreen();
    await pick(`2028-02-29T${time}`);
    expect(onChange.mock.calls).toEqual([['2028-02-29']]);
  });

  test('after a flight west, a time is shown and picked in the new zone', async () => {
    const onChange = jest.fn();
    const moveTo = controlAppState();
    phone.timeZone = 'America/New_York';
    await renderApp({
      home: () => <DateTimeField label="When" value="2027-01-26T05:30:00Z" onChange={onChange} />,
    });
    expect(screen.getByText('Tue, Jan 26, 2027 at 12:30 AM')).toBeOnTheScreen();

    await moveTo('background');
    phone.timeZone = 'America/Los_Angeles';
    await moveTo('active');
    expect(screen.getByText('Mon, Jan 25, 2027 at 9:30 PM')).toBeOnTheScreen();
    await pick('2027-01-25T22:15');
    expect(onChange.mock.calls).toEqual([['2027-01-26T06:15:00.000Z']]);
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
