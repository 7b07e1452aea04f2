import type { Box } from '../../basics/frameGeometry';
import { getAt } from '../../basics/interpolation';
import { formatDuration } from '../../language/formatTime';
import { centerBox, getCenter, insetBox, splitTop } from '../../overlay/boxes';
import { addSlide, easeOut, type Drawing } from '../../overlay/Drawing';
import { setAlpha } from '../../overlay/palettes';
import type { Pen } from '../../overlay/Pen';
import type { Stage } from '../../overlay/Stage';
import { fitText } from '../../overlay/text/fitText';

const LIT_COLOR = '#FFC928';
const SEGMENT_WIDTH = 1.15;
const DIGIT_HEIGHT = 11;
const DIGIT_ADVANCE = 7.8;
const COLON_ADVANCE = 3;
/** The seven segments a to g of a slightly slanted digit. */
const SEGMENT_PATHS = [
  'M2.8 0.6H5.6',
  'M6.6 1.7L6.4 4.4',
  'M6.2 6.6L6 9.3',
  'M2 10.4H4.8',
  'M1.2 6.6L1 9.3',
  'M1.6 1.7L1.4 4.4',
  'M2.4 5.5H5.2',
];
const SEGMENT_NAMES = 'abcdefg';
const DIGIT_PATHS = [
  'abcdef',
  'bc',
  'abdeg',
  'abcdg',
  'bcfg',
  'acdfg',
  'acdefg',
  'abc',
  'abcdefg',
  'abcdfg',
].map((names) => [...names].map((name) => getAt(SEGMENT_PATHS, SEGMENT_NAMES.indexOf(name))).join(''));
const UNLIT_PATH = SEGMENT_PATHS.join('');
const COLON_PATH = 'M1.6 3.4v0.1M1.3 7.6v0.1';

const getAdvance = (character: string) => (character === ':' ? COLON_ADVANCE : DIGIT_ADVANCE);

/** Pads with zeros to the length of `finalText`, so that the digits keep their positions while the clock runs. */
function formatClockTime(timeS: number, finalText: string): string {
  const text = formatDuration(timeS);
  return finalText.replace(/\d/g, '0').slice(0, finalText.length - text.length) + text;
}

function paintDigits(pen: Pen, text: string): void {
  let xU = 0;
  for (const character of text) {
    pen.withTransform({ origin: { xU, yU: 0 } }, () => {
      const isColon = character === ':';
      if (!isColon)
        pen.drawPath(UNLIT_PATH, { stroke: setAlpha(LIT_COLOR, 0.08), strokeWidthU: SEGMENT_WIDTH });
      pen.drawPath(isColon ? COLON_PATH : getAt(DIGIT_PATHS, Number(character)), {
        stroke: LIT_COLOR,
        strokeWidthU: SEGMENT_WIDTH,
      });
    });
    xU += getAdvance(character);
  }
}

/** A gantry clock with seven-segment digits. A `running` clock counts up to `finishTimeS` as it enters. */
export function createRaceClock(
  stage: Stage,
  box: Box,
  finishTimeS: number,
  state: 'running' | 'stopped',
): Drawing {
  const [labelBox, digitArea] = splitTop(insetBox(box, 2.2, 1.3), 2.6, 0.5);
  const labelStyle = { font: 'race', sizeU: 2.1, color: '#D5D9DE', trackingEm: 0.2 } as const;
  const label = fitText(stage, stage.t('video.finishTime').toUpperCase(), labelBox, labelStyle, {
    alignX: 'center',
  });
  const finalText = formatDuration(finishTimeS);
  const width = [...finalText].reduce((sum, character) => sum + getAdvance(character), 0);
  const scale = Math.min(digitArea.widthU / width, digitArea.heightU / DIGIT_HEIGHT);
  const origin = centerBox(getCenter(digitArea), { widthU: width * scale, heightU: DIGIT_HEIGHT * scale });

  return addSlide(0, 5, (pen, progress) => {
    pen.drawBox(box, { fill: '#08090B', stroke: '#565C66', strokeWidthU: 0.35 }, 1.2);
    label.draw(pen, 1);
    const timeS = state === 'running' ? finishTimeS * easeOut(progress) : finishTimeS;
    pen.withTransform({ origin, scale }, () => paintDigits(pen, formatClockTime(timeS, finalText)));
  });
}
