import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createLazyComponent } from './createLazyComponent';

const Fallback = () => <Text>Loading</Text>;
const MODULE = { Greeting: ({ name }) => <Text>Hello {name}</Text> };

test('a preloaded component shows in its first render', async () => {
  const Greeting = createLazyComponent(async () => MODULE, Fallback);
  await Greeting.preload();

  render(<Greeting name="Ana" />);

  expect(screen.getByText('Hello Ana')).toBeOnTheScreen();
});

test('mounting retries a failed preload', async () => {
  const importGreeting = jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(MODULE);
  const Greeting = createLazyComponent(importGreeting, Fallback);
  await Greeting.preload();

  render(<Greeting name="Ana" />);

  expect(await screen.findByText('Hello Ana')).toBeOnTheScreen();
});
