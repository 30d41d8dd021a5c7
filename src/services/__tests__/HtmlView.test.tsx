import { render, screen } from '@testing-library/react-native';

import HtmlView from '../HtmlView';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

function requestLoad(url: string) {
  const onLinkPress = jest.fn();
  render(<HtmlView html="<p>Text</p>" label="Article" onLinkPress={onLinkPress} />);
  const isAllowed = screen.getByLabelText('Article').props.onShouldStartLoadWithRequest({ url });
  return { isAllowed, onLinkPress };
}

test('the document itself loads', () => {
  const { isAllowed, onLinkPress } = requestLoad('about:blank');

  expect(isAllowed).toBe(true);
  expect(onLinkPress).not.toHaveBeenCalled();
});

test('a link is passed on instead of loaded', () => {
  const { isAllowed, onLinkPress } = requestLoad('https://example.com/');

  expect(isAllowed).toBe(false);
  expect(onLinkPress).toHaveBeenCalledWith('https://example.com/');
});
