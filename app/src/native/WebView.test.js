import { render, screen } from '@testing-library/react-native';
import WebView from './WebView';

jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));

const renderWebView = (onMessage) => {
  render(<WebView url="https://portal.example.com/v6/" injectedScript="" onMessage={onMessage} />);
  return screen.root.props;
};

it.each([
  ['https://portal.example.com/v6/?p=cause_list', true],
  ['http://portal.example.com/v6/', false],
  ['https://portal.example.com.example.org/', false],
  ['https://portal.example.com@example.org/', false],
  ['file:///documents/files/a.pdf', false],
])('answers a navigation to %s with %s', (url, expectedAnswer) => {
  const { onShouldStartLoadWithRequest } = renderWebView(jest.fn());

  expect(onShouldStartLoadWithRequest({ url })).toBe(expectedAnswer);
});

it('passes on only the messages of its own origin', () => {
  const onMessage = jest.fn();
  const nativeProps = renderWebView(onMessage);

  nativeProps.onMessage({ nativeEvent: { url: 'https://example.org', data: 'foreign' } });
  nativeProps.onMessage({ nativeEvent: { url: 'https://portal.example.com', data: 'own' } });

  expect(onMessage.mock.calls).toEqual([['own']]);
});
