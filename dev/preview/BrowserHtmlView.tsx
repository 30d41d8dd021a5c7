import type { ReactNode, SyntheticEvent } from 'react';

import type { HtmlViewProps } from '../../src/services/HtmlView';

export default function BrowserHtmlView({ html, label, onLinkPress }: HtmlViewProps): ReactNode {
  function interceptLinks({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    currentTarget.contentDocument?.querySelectorAll('a').forEach((link) =>
      link.addEventListener('click', (event) => {
        event.preventDefault();
        onLinkPress(link.href);
      }),
    );
  }

  return (
    <iframe
      title={label}
      srcDoc={html}
      sandbox="allow-same-origin"
      onLoad={interceptLinks}
      style={{ flex: 1, border: 0 }}
    />
  );
}
