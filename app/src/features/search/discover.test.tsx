import { citiesApi } from '@hjs/domain/api/cities';
import { searchApi } from '@hjs/domain/api/search';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { fakeApi } from '@/testing/fake-api';
import { renderApp } from '@/testing/render';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

async function pressNearMe({ granted, fix }) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockImplementation(fix);
  await renderApp({ path: '/discover' });
  fireEvent.press(await screen.findByRole('button', { name: 'Near me' }));
}

beforeEach(() =>
  fakeApi.on(searchApi.jobs, {
    items: [],
    total: 0,
    isCapped: false,
    correctedTo: null,
    understood: [],
    role: 'rn',
    center: null,
  }),
);

test('near me sends only a rough position, and searches around its city', async () => {
  const nearest = jest.fn(() => ({
    city: { name: 'Oakland', state: 'CA', lat: 37.8, lng: -122.3 },
  }));
  fakeApi.on(citiesApi.nearest, nearest);
  const coords = { latitude: 37.812345, longitude: -122.265432 };
  await pressNearMe({ granted: true, fix: async () => ({ coords }) });

  await screen.findByRole('button', { name: 'Remove Within 50 mi of Oakland, CA' });
  expect(nearest.mock.calls[0][0].query).toEqual({ lat: 37.81, lng: -122.27 });
});

test('check 2: a refusal brings up the city field', async () => {
  await pressNearMe({ granted: false });
  await screen.findByText('Location is off for this app, so choose a city.');
  expect(screen.getByRole('button', { name: /^City/ })).toBeOnTheScreen();
});

test('a fix that never comes brings up the city field too', async () => {
  await pressNearMe({ granted: true, fix: () => new Promise(() => undefined) });
  await screen.findByRole('button', { name: 'Locating…' });
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(await screen.findByText(/could not tell which city/)).toBeOnTheScreen();
});
