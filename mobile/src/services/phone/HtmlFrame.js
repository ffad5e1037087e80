import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';

// The page's content policy stops its own scripts; the host's injected ones are not subject to it.
const REPORTER = `(() => {
  const report = (news) => window.ReactNativeWebView.postMessage(JSON.stringify(news));
  const root = document.documentElement;
  new ResizeObserver(() => report({ height: root.offsetHeight })).observe(root);
  document.addEventListener('click', (event) => {
    const tapped = event.target.closest('a[href]') || event.target.closest('img');
    if (!tapped) return;
    event.preventDefault();
    report({ tapped: { href: tapped.getAttribute('href'), ...tapped.dataset } });
  });
  report({ loaded: true });
})(); true;`;

const settingStyle = (name, css) => `(() => {
  const sheet = document.head.querySelector('[data-name="${name}"]') || document.head.appendChild(document.createElement('style'));
  sheet.dataset.name = '${name}';
  sheet.textContent = ${JSON.stringify(css)};
})(); true;`;

function InjectedStyle({ webView, name, css }) {
  useEffect(() => {
    webView.current?.injectJavaScript(settingStyle(name, css));
  }, [webView, name, css]);
  return null;
}

export function HtmlFrame({ page, styles, title, onTap }) {
  const webView = useRef(null);
  const [height, setHeight] = useState(1);
  const [loads, setLoads] = useState(0);

  function hear({ nativeEvent }) {
    const news = JSON.parse(nativeEvent.data);
    if (news.height) setHeight(news.height);
    if (news.tapped) onTap(news.tapped);
    if (news.loaded) setLoads((count) => count + 1);
  }

  return (
    <View style={{ height }}>
      <WebView
        ref={webView}
        accessibilityLabel={title}
        source={{ html: page }}
        // Addresses off this list would be opened by the library itself, without asking us.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        injectedJavaScript={REPORTER}
        onMessage={hear}
        incognito
        scrollEnabled={false}
        allowsLinkPreview={false}
        dataDetectorTypes={['none']}
        fraudulentWebsiteWarningEnabled={false}
        style={{ backgroundColor: 'transparent' }}
      />
      {loads > 0 &&
        Object.entries(styles).map(([name, css]) => (
          <InjectedStyle key={`${loads} ${name}`} webView={webView} name={name} css={css} />
        ))}
    </View>
  );
}
