import type { ReactNode } from 'react';

import { useServices } from '../../context/AppContext';
import { useLinkOpener } from '../../hooks/useLinkOpener';

interface Props {
  html: string;
  label: string;
}

/** A read-only page whose links open in the system browser. */
export default function HtmlDocument({ html, label }: Props): ReactNode {
  const { HtmlView } = useServices();
  const openLink = useLinkOpener();
  return <HtmlView html={html} label={label} onLinkPress={openLink} />;
}
