import { sumDeviceTotals } from '../workout/deviceTotals';
import { createSample, type Recording, type Sample, type Session } from '../workout/Recording';
import { parseSportName } from '../workout/sports';
import type { WorkoutFormat } from './WorkoutFormat';
import { countPointTags, findRootName, readXml, type XmlVisitor } from './xmlDocument';
import { parseDecimal, parseTime } from './xmlValues';

/** An `Activity`, a `Transition` of a multisport session, or a `Course`. */
interface Activity {
  readonly isCourse: boolean;
  readonly sport: Session['sport'];
  readonly samples: Sample[];
  readonly laps: { distanceM: number; timerS: number }[];
  startEpochMs: number | null;
  name: string | null;
}

const POINT_FIELDS = new Map<string, Exclude<keyof Sample, 'startsSection'>>([
  ['latitudedegrees', 'latDeg'],
  ['longitudedegrees', 'lonDeg'],
  ['altitudemeters', 'elevationM'],
  ['distancemeters', 'distanceM'],
  // Version 2 wraps the heart rate in a `Value`; version 1 does not.
  ['value', 'heartRateBpm'],
  ['heartratebpm', 'heartRateBpm'],
  ['cadence', 'cadencePerMin'],
  ['runcadence', 'cadencePerMin'],
  ['watts', 'powerW'],
]);

function createVisitor(): XmlVisitor<Recording> {
  const activities: Activity[] = [];
  let utcOffsetMin: number | null = null;
  let point: Sample | null = null;
  let startsSection = false;

  return {
    openElement(name, attributes) {
      if (point) return;
      if (name === 'activity' || name === 'transition' || name === 'course') {
        const sport = name === 'transition' ? name : parseSportName(attributes.Sport);
        activities.push({
          isCourse: name === 'course',
          sport,
          samples: [],
          laps: [],
          startEpochMs: null,
          name: null,
        });
      }
      const activity = activities.at(-1);
      if (!activity) return;
      if (name === 'trackpoint') {
        point = createSample();
        point.startsSection = startsSection;
        startsSection = false;
        activity.samples.push(point);
      } else if (name === 'track') {
        startsSection = true;
      } else if (name === 'lap' || name === 'transition') {
        activity.laps.push({ distanceM: 0, timerS: 0 });
        activity.startEpochMs ??= parseTime(attributes.StartTime)?.epochMs ?? null;
      }
    },
    closeElement(name, text, parentName) {
      if (name === 'trackpoint') {
        point = null;
      } else if (point && name === 'time') {
        const time = parseTime(text);
        point.epochMs = time?.epochMs ?? null;
        utcOffsetMin ??= time?.utcOffsetMin ?? null;
      } else if (point) {
        const field = POINT_FIELDS.get(name);
        if (field) point[field] ||= parseDecimal(text);
      } else {
        const activity = activities.at(-1);
        if (activity) readActivityField(activity, name, text, parentName);
      }
    },
    buildResult() {
      const recorded = activities.filter((activity) => !activity.isCourse);
      const selected = recorded.length > 0 ? recorded : activities;
      return {
        name: selected[0]?.name ?? null,
        utcOffsetMin,
        isCutShort: false,
        samples: selected.flatMap((activity) => activity.samples),
        sessions: selected.map(({ sport, laps, startEpochMs, samples }) => ({
          ...sumDeviceTotals(laps),
          sport,
          startEpochMs: startEpochMs ?? samples[0]?.epochMs ?? null,
        })),
        laps: selected.flatMap((activity) => activity.laps),
      };
    },
  };
}

function readActivityField(
  activity: Activity,
  name: string,
  text: string,
  parentName: string | undefined,
): void {
  const lap = parentName === 'lap' || parentName === 'transition' ? activity.laps.at(-1) : undefined;
  if (lap && name === 'distancemeters') lap.distanceM = parseDecimal(text) ?? 0;
  if (lap && name === 'totaltimeseconds') lap.timerS = parseDecimal(text) ?? 0;
  if ((name === 'name' && parentName === 'course') || (name === 'notes' && parentName === 'activity'))
    activity.name = text;
}

export const tcx: WorkoutFormat = {
  recognizeContent: (bytes) => findRootName(bytes) === 'trainingcenterdatabase',
  // Counting both tags of a point is several times faster than telling them apart behind a prefix.
  countPoints: (bytes) => countPointTags(bytes, /Trackpoint/g, 2),
  readRecording: (bytes) => readXml(bytes, createVisitor),
};
