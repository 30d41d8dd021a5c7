import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { createSessionStore } from '../../../auth/sessionStore';
import { AppContext } from '../../../context/AppContext';
import { TestPhone } from '../../../tests/TestPhone';
import MarkdownText from '../MarkdownText';

function renderMarkdown(text: string) {
  const { services } = new TestPhone();
  const value = { services, sessionStore: createSessionStore(services) };
  render(<MarkdownText text={text} />, {
    wrapper: ({ children }) => <AppContext value={value}>{children}</AppContext>,
  });
  return services;
}

test('a finished block stays mounted while the text grows', () => {
  renderMarkdown('First block.\n\nSecond');
  const firstBlock = screen.getByText('First block.');

  screen.rerender(<MarkdownText text={'First block.\n\nSecond block.'} />);

  expect(firstBlock).toBeOnTheScreen();
});

test('a link opens in the system browser', () => {
  const { systemBrowser } = renderMarkdown(
    'See [the manual](https://manufacturer.example/manual).',
  );

  fireEvent.press(screen.getByRole('link', { name: 'the manual' }));

  expect(systemBrowser.openLink).toHaveBeenCalledWith('https://manufacturer.example/manual');
});

test('an image is never loaded', () => {
  renderMarkdown('![wiring](https://manufacturer.example/wiring.png)');

  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('a list with empty lines between its items keeps counting', () => {
  renderMarkdown('1. Meter the loop\n\n1. Split it');

  expect(screen.getByText('2.')).toBeOnTheScreen();
});

test('a table is rendered as cells', () => {
  renderMarkdown('| Switch | Value |\n| --- | --- |\n| 6 | 32 |');

  expect(screen.getByText('32')).toBeOnTheScreen();
});
