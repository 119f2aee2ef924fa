import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listNightDates } from '@/domain/time/nightDate';
import { renderScreen } from '@test/support/renderScreen';
import { openTestRuntime } from '@test/support/testRuntime';

import { CountryScreen } from './CountryScreen';

async function renderCountry(countryCode: string) {
  const runtime = await openTestRuntime();
  await runtime.settings.update({ feeds: { alerts: false, forecast: false, smoke: false, aurora: false } });
  renderScreen(runtime, CountryScreen, { countryCode });
  return runtime;
}

test('a row has tonight’s score, the best of seven nights and the Little Dipper count', async () => {
  const runtime = await renderCountry('LU');
  const [park] = await runtime.catalog.listParksInCountry('LU');
  const scores = listNightDates('2027-04-09', 7).map((date) =>
    runtime.scorer.getState().getScore(park!, date),
  );
  const bestTotal = Math.max(...scores.map(({ total }) => total));

  const name = new RegExp(
    `^${park!.name}. ${scores[0]!.total} out of 100.*Best this week: \\w+,\\s${bestTotal}.*Little Dipper`,
  );

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('sorted by the week, a row has the score of its best night', async () => {
  const { queryClient } = await renderCountry('DE');
  await screen.findAllByTestId('park-row');

  fireEvent.press(screen.getByRole('radio', { name: 'This week' }));

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  for (const row of await screen.findAllByTestId('park-row')) {
    expect(row.props.accessibilityLabel).toMatch(/ (\d+) out of 100.*Best this week: \w+,\s\1\b/);
  }
});

test('with the forecast switched off, the list says so and requests nothing', async () => {
  const { world } = await renderCountry('DE');

  expect(await screen.findByText(/forecast is switched off/)).toBeOnTheScreen();
  expect(world.requests).toEqual([]);
});

test('"Nearest" without an origin asks for one', async () => {
  const { queryClient } = await renderCountry('DE');
  await screen.findAllByTestId('park-row');

  fireEvent.press(screen.getByRole('radio', { name: 'Nearest' }));

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(await screen.findByRole('button', { name: 'Choose a starting point' })).toBeOnTheScreen();
});

test('a link with an unknown country code shows the empty state', async () => {
  await renderCountry('zz9');

  expect(await screen.findByText('No parks listed here')).toBeOnTheScreen();
});

test('with a screen reader on, a forecast moves no row and the list offers to sort again', async () => {
  const runtime = await openTestRuntime();
  jest.mocked(runtime.services.system.isScreenReaderEnabled).mockResolvedValue(true);

  renderScreen(runtime, CountryScreen, { countryCode: 'US' });

  expect(await screen.findByRole('button', { name: /Sort again/ })).toBeOnTheScreen();
  expect(runtime.world.requests).toHaveLength(1);
});
