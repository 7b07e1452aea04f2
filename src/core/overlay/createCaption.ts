import { joinQuantity } from '../language/formatQuantity';
import { formatDuration } from '../language/formatTime';
import { createTranslator } from '../language/Translator';
import { listTotals } from '../stats/stats';
import { getRaceTitle, getShownDate, getShownTitle, joinWithDots } from './headings';
import type { OverlaySpec } from './OverlaySpec';

/** The text to post with the video, in the video's language. It holds only what the video shows. */
export function createCaption(spec: OverlaySpec): string {
  const t = createTranslator(spec.language);
  const isRace = spec.themeId === 'finisher';
  const finishTimeS = isRace ? spec.race.finishTimeS : null;
  const statIds = spec.statIds.filter((statId) => statId !== 'time' || finishTimeS === null);
  const figures = listTotals({ ...spec, statIds }, { t, units: spec.units });
  if (finishTimeS)
    figures.unshift({ label: t('video.finishTime'), value: formatDuration(finishTimeS), unit: '' });

  const paragraphs = [
    joinWithDots([isRace ? getRaceTitle(spec) : getShownTitle(spec), getShownDate(spec)]),
    figures
      .map((figure) => t('video.caption.figure', { label: figure.label, value: joinQuantity(figure) }))
      .join('\n'),
    spec.hasBranding ? t('video.caption.branding', { app: t('app.name') }) : '',
    t(`video.caption.hashtags.${spec.summary.sport}`),
  ];
  return paragraphs.filter((paragraph) => paragraph !== '').join('\n\n');
}
