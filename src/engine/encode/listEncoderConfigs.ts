import { getPixelSize, type Aspect, type PixelSize } from '../../core/basics/frameGeometry';
import { getVideoBitrateBps, STANDARD_SHORT_SIDE_PX } from '../../protocol/videoFormat';

export interface VideoFormat {
  readonly aspect: Aspect;
  readonly shortSidePx: number;
  readonly fps: number;
}

export type EncoderConfig = VideoEncoderConfig & { readonly framerate: number };

const MACROBLOCK_PX = 16;

/** `profile_idc` and constraint flags of High, Main and Constrained Baseline. */
const PROFILES = ['6400', '4d00', '42e0'];

/** Levels 3.1, 3.2 and 4.0, from table A-1 of ITU-T H.264. */
const LEVELS = [
  { level: '1f', maxMacroblocks: 3600, maxMacroblocksPerS: 108_000 },
  { level: '20', maxMacroblocks: 5120, maxMacroblocksPerS: 216_000 },
  { level: '28', maxMacroblocks: 8192, maxMacroblocksPerS: 245_760 },
];
/** Level 4.2, which covers 1080p at 60 fps. */
const HIGHEST_LEVEL = '2a';

function selectLevel({ widthPx, heightPx }: PixelSize, fps: number): string {
  const macroblockCount = Math.ceil(widthPx / MACROBLOCK_PX) * Math.ceil(heightPx / MACROBLOCK_PX);
  const lowestMatch = LEVELS.find(
    (limits) =>
      macroblockCount <= limits.maxMacroblocks && macroblockCount * fps <= limits.maxMacroblocksPerS,
  );
  return lowestMatch?.level ?? HIGHEST_LEVEL;
}

/** Some Android encoders accept only whole macroblocks. */
function listSizes(aspect: Aspect, shortSidePx: number): PixelSize[] {
  const alignLength = (lengthPx: number) => MACROBLOCK_PX * Math.round(lengthPx / MACROBLOCK_PX);
  const exact = getPixelSize(aspect, shortSidePx);
  const aligned = { widthPx: alignLength(exact.widthPx), heightPx: alignLength(exact.heightPx) };
  return aligned.widthPx === exact.widthPx && aligned.heightPx === exact.heightPx
    ? [exact]
    : [exact, aligned];
}

/** H.264 configurations, best first: each profile at the exact size, then at the aligned size, then at 720p. */
export function listEncoderConfigs({ aspect, shortSidePx, fps }: VideoFormat): EncoderConfig[] {
  const shortSidesPx =
    shortSidePx > STANDARD_SHORT_SIDE_PX ? [shortSidePx, STANDARD_SHORT_SIDE_PX] : [shortSidePx];
  const sizes = shortSidesPx.flatMap((sidePx) => listSizes(aspect, sidePx));
  return sizes.flatMap((size) =>
    PROFILES.map((profile) => ({
      codec: `avc1.${profile}${selectLevel(size, fps)}`,
      width: size.widthPx,
      height: size.heightPx,
      framerate: fps,
      bitrate: getVideoBitrateBps(Math.min(size.widthPx, size.heightPx), fps),
      // In `realtime` mode an encoder may drop frames.
      latencyMode: 'quality',
      avc: { format: 'avc' },
    })),
  );
}
