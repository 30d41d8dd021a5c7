import { fireEvent, screen } from '@testing-library/react-native';

import { createSection } from '../../../domain/reports/reportEditing';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  waitForPull,
} from '../../../tests/interactions';
import { buildReport, buildWalk, buildWalkMedia } from '../../../tests/records/walks';
import { launchOnReport, openReport } from '../../../tests/steps/reportSteps';
import type { TestPhone } from '../../../tests/TestPhone';

const TEXT_LABEL = 'Text of section 1';

const buildTimestamp = (seconds: number) => new Date(2027, 0, 8, 9, 30, seconds).toISOString();
const getServerReport = ({ server }: TestPhone) => server.project.walks[0].report!;

async function launchOnEditor() {
  const report = buildReport(['photo-1']);
  report.sections[0].narration = { startedAt: buildTimestamp(110), endedAt: buildTimestamp(125) };
  report.sections.push(createSection('section-2', 'Mech. 206'));
  const walkMedia = [0, 120].map((seconds) =>
    buildWalkMedia({
      id: `audio-${seconds}`,
      kind: 'audio',
      takenAt: buildTimestamp(seconds),
      durationSeconds: 120,
    }),
  );
  const phone = await launchOnReport({ walk: buildWalk({ report }), project: { walkMedia } });
  await pressButton('Edit');
  return phone;
}

async function saveText(text: string) {
  await enterText(TEXT_LABEL, text);
  await pressButton('Save');
}

function saveTeammateEdit(phone: TestPhone) {
  getServerReport(phone).summary = 'Their summary.';
  getServerReport(phone).sections[0].text = 'Their text.';
  phone.server.project.walks[0].reportVersion += 1;
}

async function launchWithTwoOfflineSaves() {
  const phone = await launchOnEditor();
  await phone.setOnline(false);
  await saveText('My first text.');
  await pressButton('Edit');
  await saveText('My text.');
  return phone;
}

test('Save sends the title, attention items and headings', async () => {
  const phone = await launchOnEditor();
  await enterText('Title', ' Level 2 ');
  await pressButton('Add item');
  await enterText('Attention item 1', 'Firestop is open.');
  await pressButton('Add section');
  await enterText('Heading of section 3', 'Stair 2');

  await pressButton('Save');

  expect(getServerReport(phone)).toMatchObject({
    title: 'Level 2',
    attentionItems: ['Firestop is open.'],
    sections: [{}, {}, { heading: 'Stair 2' }],
  });
});

test('a report without a title cannot be saved', async () => {
  await launchOnEditor();

  await enterText('Title', ' ');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Bold applies to the selected text', async () => {
  await launchOnEditor();
  const nativeEvent = { selection: { start: 0, end: 4 } };
  fireEvent(screen.getByLabelText(TEXT_LABEL), 'selectionChange', { nativeEvent });

  fireEvent.press(screen.getAllByRole('button', { name: 'Bold' })[0]);

  await advanceTime();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(/^\*\*Wire\*\* is pulled/);
});

test('a photo moves to another section with its caption', async () => {
  const phone = await launchOnEditor();
  await pressButton('Edit photo 1 of 1');
  await enterText('Caption', 'Box at the duct');
  await pressButton('Mech. 206');

  await pressButton('Save');

  expect(getServerReport(phone).sections.map(({ photos }) => photos)).toEqual([
    [],
    [{ mediaId: 'photo-1', caption: 'Box at the duct' }],
  ]);
});

test('removing a section keeps its photos', async () => {
  const phone = await launchOnEditor();
  await pressButton('Options for section 1');
  await pressButton('Remove section');
  await pressButton('Remove');

  await pressButton('Save');

  expect(getServerReport(phone).sections).toMatchObject([
    { heading: 'Mech. 206', photos: [{ mediaId: 'photo-1' }] },
  ]);
});

test('a section moves down', async () => {
  await launchOnEditor();
  await pressButton('Options for section 1');

  await pressButton('Move down');

  expect(screen.getByLabelText('Heading of section 2')).toHaveDisplayValue('North corridor');
});

test('narration without a transcript plays across two segments', async () => {
  const { services } = await launchOnEditor();

  await pressButton('Play narration of North corridor');

  await advanceTime(15_000);
  expect(services.audioPlayer.playbacks).toMatchObject([
    { uri: expect.stringMatching(/audio-0.*\.m4a$/), startSeconds: 110, endSeconds: 120 },
    { uri: expect.stringMatching(/audio-120.*\.m4a$/), startSeconds: 0, endSeconds: 5 },
  ]);
});

test('leaving the editor stops the narration', async () => {
  const { services } = await launchOnEditor();
  await pressButton('Play narration');

  await pressButton('Back');

  expect(services.audioPlayer.playbacks.map(({ signal }) => signal.aborted)).toEqual([true]);
});

test('unsaved text survives a restart and a pull', async () => {
  const phone = await launchOnEditor();
  await enterText(TEXT_LABEL, 'My text.');
  phone.server.project.siteCity = 'Meridian';

  await phone.restartApp();

  await openReport();
  await pressButton('Keep editing');
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('My text.');
});

test('an edit saved offline shows in the report', async () => {
  await launchWithTwoOfflineSaves();

  expect(screen.getByText('My text.')).toBeOnTheScreen();
});

test('a second save while the first is in flight reaches the server', async () => {
  const phone = await launchOnEditor();
  phone.server.delayMs = 5_000;
  await saveText('My first text.');
  await pressButton('Edit');

  await saveText('My text.');

  await waitForPull();
  expect(getServerReport(phone).sections[0].text).toBe('My text.');
});

test('a second save after the response to the first was lost reaches the server', async () => {
  const phone = await launchOnEditor();
  phone.server.dropsResponses = true;
  await saveText('My first text.');
  phone.server.dropsResponses = false;
  await pressButton('Edit');

  await saveText('My text.');

  await waitForPull();
  expect(getServerReport(phone).sections[0].text).toBe('My text.');
});

test('discarding a refused save does not let the next one overwrite a teammate’s edit', async () => {
  const phone = await launchWithTwoOfflineSaves();
  saveTeammateEdit(phone);
  await phone.setOnline(true);
  await pressButton('Back');
  await pressButton(/^Sync status/);
  await pressButton('View');
  await pressButton('Discard');

  await pressButton('Yes, discard');

  expect(getServerReport(phone).sections[0].text).toBe('Their text.');
});

test('discarding unsaved text keeps an edit that was saved offline', async () => {
  const phone = await launchWithTwoOfflineSaves();
  await pressButton('Edit');
  await enterText(TEXT_LABEL, 'Unsaved text.');
  await pressButton('Back');
  await pressButton('Discard mine');

  await pressButton('Discard');

  await phone.setOnline(true);
  expect(getServerReport(phone).sections[0].text).toBe('My text.');
});

test('a teammate’s edit that arrives while typing shows beside the typed text', async () => {
  const phone = await launchOnEditor();
  await enterText(TEXT_LABEL, 'My text.');
  saveTeammateEdit(phone);

  await waitForPull();

  expect(screen.getByRole('radio', { name: /^Your version.*My text/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Their version.*Their text/ })).toBeOnTheScreen();
});

test('a refused save is resolved part by part and leaves nothing unsent', async () => {
  const phone = await launchWithTwoOfflineSaves();
  saveTeammateEdit(phone);
  await phone.setOnline(true);
  await pressButton('Compare');
  await pressControl('radio', /Their summary/);
  await pressControl('radio', /My text/);
  await pressButton('Continue');

  await pressButton('Save');

  expect(getServerReport(phone)).toMatchObject({
    summary: 'Their summary.',
    sections: [{ text: 'My text.' }, {}],
  });
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Sync status: Synced' })).toBeOnTheScreen();
});

test('a refused save does not hold back the deletion of its walk', async () => {
  const phone = await launchWithTwoOfflineSaves();
  saveTeammateEdit(phone);
  await phone.setOnline(true);
  await pressButton('Delete walk');

  await pressButton('Delete');

  expect(phone.server.project.walks).toEqual([]);
});
