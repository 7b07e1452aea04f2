import type { Head } from '../Avatar';
import { HEAD_STYLES } from '../headStyles';
import { HEAD_MODELS } from './heads';
import { CHARCOAL, type Part } from './Part';
import { createBox, inflateSolid, intersectSolids, mirrorSolid, uniteSolids, type Solid } from './solids';

function createSkull(head: Head, hasSnout: boolean): Solid {
  const { cranium, cheeks, snout } = HEAD_MODELS[head];
  const skull = uniteSolids([cranium, cheeks.solid], 0.025);
  return snout?.solid && hasSnout ? uniteSolids([skull, snout.solid], 0.014) : skull;
}

export function createHeadPart(head: Head, hasSnout: boolean): Part {
  const { cheeks, snout, ears, gloss } = HEAD_MODELS[head];
  return {
    attachment: 'head',
    solid: uniteSolids([createSkull(head, hasSnout), ears.solid], 0.008),
    tint: 'skin',
    patches: [cheeks, hasSnout ? snout : undefined, ears].flatMap((feature) => feature?.patches ?? []),
    gloss,
    hasFace: true,
  };
}

/** Wraparound sunglasses that follow the skull. */
export function createSunglassesPart(head: Head, hasSnout: boolean): Part {
  const { eyeOutwardM, eyeHeightM } = HEAD_STYLES[head];
  const lens = mirrorSolid(createBox([eyeOutwardM + 0.004, 0.2, eyeHeightM], [0.048, 0.14, 0.03], 0.024));
  const band = createBox([0, 0.17, eyeHeightM + 0.021], [0.2, 0.19, 0.009]);
  return {
    attachment: 'head',
    solid: intersectSolids(
      [inflateSolid(createSkull(head, hasSnout), 0.01), uniteSolids([lens, band], 0.006)],
      0.005,
    ),
    tint: CHARCOAL,
    patches: [{ region: inflateSolid(lens, -0.008), tint: '#27407A' }],
    gloss: 1,
  };
}
