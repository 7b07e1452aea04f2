import type { Recording, Sample, Session } from '../../src/core/workout/Recording';
import { resolveRecording, splitBySession, type RecordingOptions } from './buildRecording';
import { formatElement, formatIsoTime } from './formatXml';

const SPORT_NAMES = { run: 'Running', ride: 'Biking', walk: 'Walking', swim: 'Swimming' };

function formatPoint(sample: Sample): string {
  const position =
    formatElement('LatitudeDegrees', sample.latDeg?.toFixed(7)) +
    formatElement('LongitudeDegrees', sample.lonDeg?.toFixed(7));
  return [
    '<Trackpoint>',
    formatElement('Time', formatIsoTime(sample.epochMs)),
    formatElement('Position', position),
    formatElement('AltitudeMeters', sample.elevationM?.toFixed(1)),
    formatElement('DistanceMeters', sample.distanceM?.toFixed(2)),
    formatElement('HeartRateBpm', formatElement('Value', sample.heartRateBpm?.toFixed(0))),
    formatElement('Cadence', sample.cadencePerMin?.toFixed(0)),
    formatElement(
      'Extensions',
      formatElement('ns3:TPX', formatElement('ns3:Watts', sample.powerW?.toFixed(0))),
    ),
    '</Trackpoint>',
  ].join('');
}

function formatSession({ session, samples }: { session: Session; samples: Sample[] }): string {
  const startTime = formatIsoTime(session.startEpochMs);
  const lap = [
    formatElement('TotalTimeSeconds', session.timerS ?? 0),
    formatElement('DistanceMeters', session.distanceM ?? 0),
    `<Track>\n${samples.map(formatPoint).join('\n')}\n</Track>`,
  ].join('');
  if (session.sport === 'transition') return `<Transition StartTime="${startTime}">${lap}</Transition>`;
  const sportName = session.sport ? SPORT_NAMES[session.sport] : 'Other';
  return `<Activity Sport="${sportName}"><Id>${startTime}</Id><Lap StartTime="${startTime}">${lap}</Lap></Activity>`;
}

/** In a multisport session, a transition shares a `NextSport` element with the activity after it. */
function formatMultisport([first, ...others]: string[]): string {
  const nextSports = others.join('').split(/(?<=<\/Activity>)/);
  const content =
    formatElement('FirstSport', first) +
    nextSports.map((sport) => formatElement('NextSport', sport)).join('');
  return formatElement('MultiSportSession', content);
}

/** TCX with one single-lap activity for each session. A total that the session lacks is written as 0. */
export function buildTcxText(input: RecordingOptions | Recording = {}): string {
  const sessions = splitBySession(resolveRecording(input)).map(formatSession);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2">',
    formatElement('Activities', sessions.length > 1 ? formatMultisport(sessions) : sessions[0]),
    '</TrainingCenterDatabase>',
  ].join('\n');
}

export function buildTcx(input: RecordingOptions | Recording = {}): Uint8Array {
  return new TextEncoder().encode(buildTcxText(input));
}
