import { shareAsync } from 'expo-sharing';

export interface ShareSheet {
  /** The recipient sees the file's own name; `title` heads the Android dialog. */
  sharePdf(uri: string, title: string): Promise<void>;
}

export const shareSheet: ShareSheet = {
  sharePdf: (uri, title) =>
    shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title }),
};
