import { LRUCache } from 'lru-cache';
import type { Language } from '../../core/language/Language';
import type { TextMeasurer, TextStyle } from '../../core/overlay/Pen';
import { FONTS, type Font, type FontId } from '../../core/overlay/text/fonts';
import { splitGraphemes } from '../../core/overlay/text/wrapText';
import { createContext } from './createContext';
import { getFontFamily } from './loadFonts';

/** All text is set at this font size and scaled by the transform, so its metrics do not depend on the resolution. */
export const EM_PX = 100;

/** One line, as pieces at offsets in pixels at `EM_PX`. WebKit's canvas has no letter spacing or font features. */
interface TextLine {
  /** Identifies the text and everything that shapes it. */
  readonly key: string;
  readonly pieces: readonly { readonly text: string; readonly offsetPx: number }[];
  readonly widthPx: number;
  readonly direction: CanvasDirection;
}

export interface Typesetter extends TextMeasurer {
  setLine(text: string, style: TextStyle): TextLine;
  selectFont(context: CanvasRenderingContext2D, fontId: FontId): void;
}

/** Han characters differ by language. iOS selects the forms by these family names, Android by the context's `lang`. */
const HAN_FAMILIES: Partial<Record<Language, Record<Font['fallback']['family'], string>>> = {
  ja: { 'sans-serif': '"Hiragino Sans"', serif: '"Hiragino Mincho ProN"' },
  ko: { 'sans-serif': '"Apple SD Gothic Neo"', serif: '"Apple SD Gothic Neo"' },
  'zh-Hans': { 'sans-serif': '"PingFang SC"', serif: '"Songti SC", "PingFang SC"' },
};

/** Hebrew to Myanmar, Khmer, Mongolian and the presentation forms: their letters join or reorder. */
const SHAPED_SCRIPT_PATTERN = /[\u0590-\u109F\u1780-\u18AF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;
const RIGHT_TO_LEFT_PATTERN = /^\P{Letter}*[\p{Script=Arabic}\p{Script=Hebrew}]/u;

const lines = new LRUCache<string, TextLine>({ max: 4000 });
const widthsPx = new LRUCache<string, number>({ max: 4000 });
let measuringContext: CanvasRenderingContext2D | undefined;

function formatCssFont(fontId: FontId, language: Language): string {
  const { family, weight } = FONTS[fontId].fallback;
  const families = [getFontFamily(fontId), HAN_FAMILIES[language]?.[family], family].filter(Boolean);
  return `${weight} ${EM_PX}px ${families.join(', ')}`;
}

/** The fonts that it is asked for must be loaded already, since measurements are cached for the life of the page. */
export function createTypesetter(language: Language): Typesetter {
  const cssFonts = new Map<FontId, string>();

  function selectFont(context: CanvasRenderingContext2D & { lang?: string }, fontId: FontId): void {
    const cssFont = cssFonts.get(fontId) ?? formatCssFont(fontId, language);
    cssFonts.set(fontId, cssFont);
    context.lang = language;
    context.font = cssFont;
  }

  function measurePx(text: string, fontId: FontId): number {
    const key = `${language}|${fontId}|${text}`;
    let widthPx = widthsPx.get(key);
    if (widthPx === undefined) {
      measuringContext ??= createContext(1, 1);
      selectFont(measuringContext, fontId);
      widthPx = measuringContext.measureText(text).width;
      widthsPx.set(key, widthPx);
    }
    return widthPx;
  }

  function setTabularPieces(text: string, fontId: FontId) {
    const digitWidthPx = measurePx('0', fontId);
    let widthPx = 0;
    const pieces = (text.match(/\d|\D+/g) ?? []).map((piece) => {
      const ownWidthPx = measurePx(piece, fontId);
      const cellWidthPx = /\d/.test(piece) ? digitWidthPx : ownWidthPx;
      const offsetPx = widthPx + (cellWidthPx - ownWidthPx) / 2;
      widthPx += cellWidthPx;
      return { text: piece, offsetPx };
    });
    return { pieces, widthPx };
  }

  function setTrackedPieces(text: string, fontId: FontId, trackingEm: number) {
    let widthPx = 0;
    const pieces = splitGraphemes(text).map((grapheme, index, graphemes) => {
      const offsetPx = widthPx;
      const next = graphemes[index + 1] ?? '';
      // Measuring the pair keeps its kerning.
      widthPx += measurePx(grapheme + next, fontId) - measurePx(next, fontId);
      if (next !== '') widthPx += trackingEm * EM_PX;
      return { text: grapheme, offsetPx };
    });
    return { pieces, widthPx };
  }

  function setPieces(text: string, { font, isTabular, trackingEm }: TextStyle) {
    if (isTabular) return setTabularPieces(text, font);
    if (trackingEm && !SHAPED_SCRIPT_PATTERN.test(text)) return setTrackedPieces(text, font, trackingEm);
    return { pieces: [{ text, offsetPx: 0 }], widthPx: measurePx(text, font) };
  }

  function setLine(text: string, style: TextStyle): TextLine {
    const key = `${language}|${style.font}|${style.isTabular ? 'tabular' : (style.trackingEm ?? 0)}|${text}`;
    let line = lines.get(key);
    if (!line) {
      line = { key, ...setPieces(text, style), direction: RIGHT_TO_LEFT_PATTERN.test(text) ? 'rtl' : 'ltr' };
      lines.set(key, line);
    }
    return line;
  }

  return {
    setLine,
    selectFont,
    measureText: (text, style) => (setLine(text, style).widthPx * style.sizeU) / EM_PX,
  };
}
