import { getFitSportName } from 'fit-file-parser/profile';
import { scaleProgress, type Task } from '../basics/Task';
import { MILLISECONDS_PER_SECOND, SECONDS_PER_MINUTE } from '../basics/units';
import { addHeartRates } from '../workout/addHeartRates';
import type { Lap, Recording, Sample, Session } from '../workout/Recording';
import { parseSportName } from '../workout/sports';
import { verifyChecksum } from './fitChecksum';
import { readStrapBeats } from './fitHeartRate';
import {
  hasFitHeader,
  iterateMessages,
  listParts,
  readNumber,
  readString,
  type FitMessage,
} from './fitMessages';
import type { WorkoutFormat } from './WorkoutFormat';

// Message numbers, field numbers and scales are those of the FIT profile.
const MESSAGE = {
  sport: 12,
  session: 18,
  lap: 19,
  record: 20,
  workout: 26,
  course: 31,
  activity: 34,
  hr: 132,
};
const RECORD = {
  lat: 0,
  lon: 1,
  altitude: 2,
  heartRate: 3,
  cadence: 4,
  distance: 5,
  power: 7,
  fractionalCadence: 53,
  enhancedAltitude: 78,
};
const SESSION = {
  startTime: 2,
  sport: 5,
  elapsed: 7,
  timer: 8,
  distance: 9,
  maxSpeed: 15,
  averageHeartRate: 16,
  averagePower: 20,
  ascent: 22,
  enhancedMaxSpeed: 125,
};
const LAP = { timer: 8, distance: 9 };
const COURSE = { sport: 4, name: 5 };
const SPORT = { sport: 0 };
const WORKOUT = { name: 8 };
const ACTIVITY = { localTimestamp: 5 };

const FIT_EPOCH_MS = Date.UTC(1989, 11, 31);
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
const CENTIMETRES_PER_METRE = 100;
const MILLIMETRES_PER_METRE = 1000;
const ALTITUDE_SCALE = 5;
const ALTITUDE_OFFSET_M = 500;
const MAX_UNFINISHED_TAIL_BYTES = 256;
const MESSAGES_PER_STEP = 2000;

function* countPoints(bytes: Uint8Array): Iterable<number> {
  let count = 0;
  for (const part of listParts(bytes)) {
    for (const message of iterateMessages(bytes, part)) {
      if (message.definition.messageNumber !== MESSAGE.record || ++count < MESSAGES_PER_STEP) continue;
      yield count;
      count = 0;
    }
  }
  yield count;
}

function* readRecording(bytes: Uint8Array): Task<Recording | null> {
  const samples: Sample[] = [];
  const messagesByNumber = new Map<number, FitMessage[]>(
    Object.values(MESSAGE).map((number) => [number, []]),
  );
  const getMessages = (messageNumber: number) => messagesByNumber.get(messageNumber) ?? [];
  const legStarts: { sport: Session['sport']; sampleIndex: number }[] = [];
  let messageCount = 0;
  let lastRecordOffset = 0;
  let isIntact = true;
  for (const part of listParts(bytes)) {
    for (const message of iterateMessages(bytes, part)) {
      const { messageNumber } = message.definition;
      if (messageNumber === MESSAGE.record) {
        samples.push(readSample(message));
        lastRecordOffset = message.offset;
      } else if (messageNumber === MESSAGE.sport) {
        legStarts.push({ sport: readSport(message, SPORT.sport), sampleIndex: samples.length });
      } else {
        messagesByNumber.get(messageNumber)?.push(message);
      }
      if (++messageCount % MESSAGES_PER_STEP === 0) yield message.offset / bytes.length;
    }
    const progress = part.endOffset / bytes.length;
    if (part.hasChecksum && (yield* scaleProgress(verifyChecksum(bytes, part), progress, progress))) continue;
    // Some devices keep the header's size up to date, so an unfinished file can look whole. It has no summary.
    const hasSummary = getMessages(MESSAGE.session).length + getMessages(MESSAGE.course).length > 0;
    const endsAmongRecords = part.endOffset - lastRecordOffset <= MAX_UNFINISHED_TAIL_BYTES;
    const isUnfinished = !part.hasChecksum || (endsAmongRecords && !hasSummary);
    if (!isUnfinished || samples.length < 2) return null;
    isIntact = false;
  }

  const [course] = getMessages(MESSAGE.course);
  const [workout] = getMessages(MESSAGE.workout);
  const [activity] = getMessages(MESSAGE.activity);
  const finishedLegs = readSessions(getMessages(MESSAGE.session));
  // A watch writes a `sport` message when a leg starts and its session when it ends, which a dead battery prevents.
  const unfinishedLegs = legStarts
    .slice(finishedLegs.length)
    .map(({ sport, sampleIndex }) => ({ sport, startEpochMs: samples[sampleIndex]?.epochMs ?? null }));
  const sessions = isIntact && finishedLegs.length > 0 ? finishedLegs : [...finishedLegs, ...unfinishedLegs];
  const courseSport = course ? readSport(course, COURSE.sport) : null;
  const strapReadings = readStrapBeats(getMessages(MESSAGE.hr)).map(({ timestampS, heartRateBpm }) => ({
    epochMs: convertTimestamp(timestampS),
    heartRateBpm,
  }));
  return {
    name:
      (course && readString(course, COURSE.name)) ?? (workout && readString(workout, WORKOUT.name)) ?? null,
    utcOffsetMin: activity ? readUtcOffsetMin(activity) : null,
    isCutShort: !isIntact && getMessages(MESSAGE.session).every(({ offset }) => offset < lastRecordOffset),
    samples: addHeartRates(samples, strapReadings),
    sessions: sessions.length > 0 ? sessions : [{ sport: courseSport, startEpochMs: null }],
    laps: getMessages(MESSAGE.lap).map(readLap),
  };
}

function convertTimestamp(timestampS: number): number {
  return FIT_EPOCH_MS + timestampS * MILLISECONDS_PER_SECOND;
}

function readSample(message: FitMessage): Sample {
  const altitudeM =
    readNumber(message, RECORD.enhancedAltitude, ALTITUDE_SCALE) ??
    readNumber(message, RECORD.altitude, ALTITUDE_SCALE);
  const cadence = readNumber(message, RECORD.cadence);
  return {
    epochMs: message.timestampS === null ? null : convertTimestamp(message.timestampS),
    latDeg: readNumber(message, RECORD.lat, SEMICIRCLES_PER_DEGREE),
    lonDeg: readNumber(message, RECORD.lon, SEMICIRCLES_PER_DEGREE),
    elevationM: altitudeM === null ? null : altitudeM - ALTITUDE_OFFSET_M,
    distanceM: readNumber(message, RECORD.distance, CENTIMETRES_PER_METRE),
    heartRateBpm: readNumber(message, RECORD.heartRate),
    cadencePerMin: cadence && cadence + (readNumber(message, RECORD.fractionalCadence, 128) ?? 0),
    powerW: readNumber(message, RECORD.power),
    startsSection: false,
  };
}

function readSport(message: FitMessage, fieldNumber: number): Session['sport'] {
  return parseSportName(getFitSportName(readNumber(message, fieldNumber)));
}

/** Some watches add a session that sums up the legs. */
function readSessions(messages: readonly FitMessage[]): Session[] {
  const legs = messages.filter(
    (message) => getFitSportName(readNumber(message, SESSION.sport)) !== 'multisport',
  );
  return (legs.length > 0 ? legs : messages).map(readSession);
}

function readSession(message: FitMessage): Session {
  const startTimestampS = readNumber(message, SESSION.startTime);
  return {
    sport: readSport(message, SESSION.sport),
    startEpochMs: startTimestampS === null ? null : convertTimestamp(startTimestampS),
    elapsedS: readNumber(message, SESSION.elapsed, MILLISECONDS_PER_SECOND),
    timerS: readNumber(message, SESSION.timer, MILLISECONDS_PER_SECOND),
    distanceM: readNumber(message, SESSION.distance, CENTIMETRES_PER_METRE),
    ascentM: readNumber(message, SESSION.ascent),
    maxSpeedMps:
      readNumber(message, SESSION.enhancedMaxSpeed, MILLIMETRES_PER_METRE) ??
      readNumber(message, SESSION.maxSpeed, MILLIMETRES_PER_METRE),
    averageHeartRateBpm: readNumber(message, SESSION.averageHeartRate),
    averagePowerW: readNumber(message, SESSION.averagePower),
  };
}

function readLap(message: FitMessage): Lap {
  return {
    distanceM: readNumber(message, LAP.distance, CENTIMETRES_PER_METRE) ?? 0,
    timerS: readNumber(message, LAP.timer, MILLISECONDS_PER_SECOND) ?? 0,
  };
}

function readUtcOffsetMin(activity: FitMessage): number | null {
  const localTimestampS = readNumber(activity, ACTIVITY.localTimestamp);
  if (localTimestampS === null || activity.timestampS === null) return null;
  return (localTimestampS - activity.timestampS) / SECONDS_PER_MINUTE;
}

export const fit: WorkoutFormat = { recognizeContent: hasFitHeader, countPoints, readRecording };
