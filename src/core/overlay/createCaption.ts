import { joinQuantity } from '../language/formatQuantity';
import { createVideoTranslator } from '../language/VideoTranslator';
import { listTotals } from '../stats/stats';
import { applyRaceResult } from './applyRaceResult';
import { getShownDate, getShownTitle, joinWithDots } from './headings';
import type { OverlaySpec } from './OverlaySpec';

/** The text to post with the video, in the video's language. It holds only what the video shows. */
export function createCaption(overlay: OverlaySpec): string {
  const spec = applyRaceResult(overlay);
  const t = createVideoTranslator(spec.language);
  const figures = listTotals(spec, { t, units: spec.units });

  const paragraphs = [
    joinWithDots([getShownTitle(spec), getShownDate(spec)]),
    figures
      .map((figure) => t('video.caption.figure', { label: figure.label, value: joinQuantity(figure) }))
      .join('\n'),
    spec.hasBranding ? t('video.caption.branding', { app: t('app.name') }) : '',
    t(`video.caption.hashtags.${spec.summary.sport}`),
  ];
  return paragraphs.filter((paragraph) => paragraph !== '').join('\n\n');
}
