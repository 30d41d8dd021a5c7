import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

export interface HtmlViewProps {
  /** A complete document. */
  html: string;
  label: string;
  onLinkPress: (url: string) => void;
}

const DOCUMENT_URL = 'about:blank';

/** Fills its parent and scrolls by itself. It runs no script and never navigates. */
export default function HtmlView({ html, label, onLinkPress }: HtmlViewProps): ReactNode {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      javaScriptEnabled={false}
      // The library would itself open any URL outside this list, whatever its scheme.
      originWhitelist={['*']}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      nestedScrollEnabled
      onShouldStartLoadWithRequest={({ url }) => {
        const isDocument = url.startsWith(DOCUMENT_URL);
        if (!isDocument) {
          onLinkPress(url);
        }
        return isDocument;
      }}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
