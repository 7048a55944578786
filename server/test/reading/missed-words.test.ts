import { expect, it } from 'vitest';
import { openPage } from '../../src/services/reading/files';
import { openModels } from '../../src/services/reading/model/sessions';
import { loadWeights } from '../../src/services/reading/model/weights';
import { withMissedWords, wordsBeside } from '../../src/services/reading/page/missed-words';
import { textOf } from '../../src/services/reading/page/recognise';
import { pdfOf, pictureOf } from './pages';

it('reads, once, a word that lies between two detected parts of a line', async () => {
  const curves = [];
  function draw({ write, widthOf }) {
    write('Your application was not approved by the office', 72, 100);
    // In the picture's pixels, which are half a point.
    const pointAfter = (text, margin) => ({ x: 2 * (72 + widthOf(text)) + margin, y: 193 });
    curves.push(
      { height: 26, points: [pointAfter('', -3), pointAfter('Your application was', 3)] },
      {
        height: 26,
        points: [
          pointAfter('Your application was not ', -3),
          pointAfter('Your application was not approved by the office', 3),
        ],
      },
    );
  }
  const { image } = await openPage(await pictureOf(await pdfOf({ lines: [], draw })), 'image', 0);
  const missed = await wordsBeside(await openModels(await loadWeights()), image, curves, curves);
  expect(withMissedWords([], missed).map(({ characters }) => textOf(characters))).toEqual(['not']);
});
