import { runInChunks, scaleProgress } from './runInChunks';

test('runInChunks splits the items by the given chunkSize', async () => {
  const chunks = [];

  await runInChunks([1, 2, 3], chunk => chunks.push(chunk), undefined, 2);

  expect(chunks).toEqual([[1, 2], [3]]);
});

test("scaleProgress maps a step's progress into its span", () => {
  const fractions = [];
  const onProgress = scaleProgress(value => fractions.push(value), 0.5, 1);

  [0, 0.5, 1].forEach(onProgress);

  expect(fractions).toEqual([0.5, 0.75, 1]);
});
