import { createSample, hasPosition, type Recording, type Sample } from '../workout/Recording';
import { parseSportName } from '../workout/sports';
import type { WorkoutFormat } from './WorkoutFormat';
import { countPointTags, findRootName, readXml, type XmlVisitor } from './xmlDocument';
import { parseDecimal, parseTime } from './xmlValues';

/** A `trk` or an `rte`. */
interface Line {
  readonly isTrack: boolean;
  readonly samples: Sample[];
  readonly totals: { distanceM?: number | null; timerS?: number | null; ascentM?: number | null };
  name?: string;
  type?: string;
}

/** The names of Garmin's and Cluetrust's extensions, and those that apps use without a schema. */
const POINT_FIELDS = new Map<
  string,
  'elevationM' | 'heartRateBpm' | 'cadencePerMin' | 'powerW' | 'distanceM'
>([
  ['ele', 'elevationM'],
  ['hr', 'heartRateBpm'],
  ['heartrate', 'heartRateBpm'],
  ['cad', 'cadencePerMin'],
  ['cadence', 'cadencePerMin'],
  ['power', 'powerW'],
  ['powerinwatts', 'powerW'],
  ['distance', 'distanceM'],
]);

/** The children of Garmin's TrackStatsExtension. */
const TOTAL_FIELDS = new Map<string, keyof Line['totals']>([
  ['distance', 'distanceM'],
  ['timertime', 'timerS'],
  ['ascent', 'ascentM'],
]);

function createVisitor(): XmlVisitor<Recording> {
  const lines: Line[] = [];
  let documentName: string | null = null;
  let utcOffsetMin: number | null = null;
  let point: Sample | null = null;
  let startsSection = false;

  return {
    openElement(name, attributes) {
      // Garmin's planners put the way between two route points in `rpt` elements.
      if (name === 'trkpt' || name === 'rtept' || name === 'rpt') {
        point = createSample();
        point.latDeg = parseDecimal(attributes.lat);
        point.lonDeg = parseDecimal(attributes.lon);
        point.startsSection = startsSection;
        startsSection = false;
        lines.at(-1)?.samples.push(point);
      } else if (name === 'trk' || name === 'rte') {
        lines.push({ isTrack: name === 'trk', samples: [], totals: {} });
        startsSection = true;
      } else if (name === 'trkseg') {
        startsSection = true;
      }
    },
    closeElement(name, text, parentName) {
      if (name === 'trkpt' || name === 'rtept') {
        point = null;
      } else if (point && name === 'time') {
        const time = parseTime(text);
        point.epochMs ??= time?.epochMs ?? null;
        utcOffsetMin ??= time?.utcOffsetMin ?? null;
      } else if (point) {
        const field = POINT_FIELDS.get(name);
        if (field) point[field] = parseDecimal(text);
      } else if (name === 'name' && (parentName === 'metadata' || parentName === 'gpx')) {
        documentName = text;
      } else {
        const line = lines.at(-1);
        if (line) readLineField(line, name, text, parentName);
      }
    },
    buildResult() {
      const selectedLines = selectLines(lines);
      return {
        name: selectedLines[0]?.name ?? documentName,
        utcOffsetMin,
        isCutShort: false,
        samples: selectedLines.flatMap((line) => line.samples),
        sessions: selectedLines.map((line) => ({
          ...line.totals,
          sport: parseSportName(line.type),
          startEpochMs: line.samples.find((sample) => sample.epochMs !== null)?.epochMs ?? null,
        })),
        laps: [],
      };
    },
  };
}

function readLineField(line: Line, name: string, text: string, parentName: string | undefined): void {
  const totalField = TOTAL_FIELDS.get(name);
  if (totalField && parentName === 'trackstatsextension') line.totals[totalField] = parseDecimal(text);
  if ((name === 'name' || name === 'type') && (parentName === 'trk' || parentName === 'rte'))
    line[name] = text;
}

/** A file with both holds the plan as a route and the same way, in detail, as a track. */
function selectLines(lines: readonly Line[]): Line[] {
  const positionedLines = lines.filter((line) => line.samples.some(hasPosition));
  const tracks = positionedLines.filter((line) => line.isTrack);
  return tracks.length > 0 ? tracks : positionedLines;
}

export const gpx: WorkoutFormat = {
  recognizeContent: (bytes) => findRootName(bytes) === 'gpx',
  countPoints: (bytes) => countPointTags(bytes, /(?:trk|rte|r)pt\s/g),
  readRecording: (bytes) => readXml(bytes, createVisitor),
};
