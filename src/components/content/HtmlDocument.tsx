import type { ReactNode } from 'react';

import { useServices } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

interface Props {
  html: string;
  label: string;
}

/** A read-only page whose links open in the system browser. */
export default function HtmlDocument({ html, label }: Props): ReactNode {
  const { HtmlView, systemBrowser } = useServices();
  const [openLink] = useAsyncAction(
    (url: string) => systemBrowser.openLink(url),
    'Link not opened',
  );
  return <HtmlView html={html} label={label} onLinkPress={openLink} />;
}
