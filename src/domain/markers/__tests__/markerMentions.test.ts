import { createMentionSplitter } from '../markerMentions';

const LABELS = ['L2D04', 'L2D045', 'NAC 2', 'NAC 2-14', 'FACP:SLC1•S:005', '12'];

const splitMentions = createMentionSplitter(LABELS.map((label) => ({ id: label, label })));

test.each([
  ['Pulled from l2d045 to L2D04.', ['L2D045', 'L2D04']],
  ['NAC 2-14 and NAC 2-15 are on NAC 2', ['NAC 2-14', 'NAC 2']],
  ['(FACP:SLC1•S:005)', ['FACP:SLC1•S:005']],
  ['XL2D045 and L2D0456 need 12 ft', []],
])('%j mentions %j and keeps its text', (text, expectedIds) => {
  const runs = splitMentions(text);

  expect(runs.flatMap(({ markerId }) => markerId ?? [])).toEqual(expectedIds);
  expect(runs.map((run) => run.text).join('')).toBe(text);
});
