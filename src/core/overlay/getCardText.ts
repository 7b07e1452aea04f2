import { createVideoTranslator } from '../language/VideoTranslator';
import type { Card } from './Card';
import { formatCallout, listMergedCallouts } from './cards/describeCard';
import { joinWithDots } from './headings';
import type { OverlaySpec } from './OverlaySpec';

/** What a card says, as one line. */
export function getCardText(card: Card, { language, units, crew }: OverlaySpec): string {
  const t = createVideoTranslator(language);
  if (card.kind === 'photo') return card.caption;
  if (card.kind === 'crew') return joinWithDots([t('video.crew'), ...crew.map(({ name }) => name)]);
  return joinWithDots(
    [card, ...listMergedCallouts(card)].map((callout) => formatCallout(callout, { t, units })),
  );
}
