import { useImperativeHandle, useRef } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';

// `originWhitelist` matches by prefix and opens every other URL in the browser, so the origin is checked here instead.
const ALL_ORIGINS = ['*'];

const getOrigin = (url) => url.split('/', 3).join('/');

// WKWebView reports an error when the value of a script's last statement is not serialisable.
const terminateScript = (source) => `${source}\n;true;`;

// Without a handler, Android opens the page's new windows in the browser.
const ignoreNewWindow = () => {};

const WebView = ({ url, injectedScript, onMessage, onLoadEnd, onError, ref }) => {
  const nativeRef = useRef(null);
  const isSameOrigin = (event) => getOrigin(event.url) === getOrigin(url);

  const handleMessage = ({ nativeEvent }) => {
    if (isSameOrigin(nativeEvent)) onMessage(nativeEvent.data);
  };

  useImperativeHandle(ref, () => ({ injectJavaScript: (source) => nativeRef.current.injectJavaScript(terminateScript(source)) }), []);

  return (
    <NativeWebView
      ref={nativeRef}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isSameOrigin}
      onOpenWindow={ignoreNewWindow}
      injectedJavaScript={terminateScript(injectedScript)}
      onMessage={handleMessage}
      onLoadEnd={onLoadEnd}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
};

export default WebView;
