import { shareAsync } from 'expo-sharing';

import { shareSheet } from '../shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a PDF is shared with the type identifiers of both platforms', async () => {
  await shareSheet.sharePdf('file:///report.pdf', 'Level 2 rough-in');

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///report.pdf',
    expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  );
});
