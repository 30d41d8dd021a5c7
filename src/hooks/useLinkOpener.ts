import { showWarningNotice } from './notices';
import { getErrorMessage } from '../api/errorMessages';
import { useServices } from '../context/AppContext';

/** The function opens a URL in the system browser, and shows a failure as a notice. */
export function useLinkOpener(): (url: string) => void {
  const { systemBrowser } = useServices();

  return (url) => {
    systemBrowser
      .openLink(url)
      .catch((error: unknown) => showWarningNotice('Link not opened', getErrorMessage(error)));
  };
}
