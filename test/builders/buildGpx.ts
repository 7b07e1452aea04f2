import type { Recording, Sample } from '../../src/core/workout/Recording';
import { resolveRecording, splitBySession, type RecordingOptions } from './buildRecording';
import { escapeText, formatElement, formatIsoTime } from './formatXml';

const SPORT_NAMES = {
  run: 'running',
  ride: 'cycling',
  walk: 'hiking',
  swim: 'swimming',
  transition: 'transition',
};

function formatPoint(sample: Sample): string {
  const sensors =
    formatElement('gpxtpx:hr', sample.heartRateBpm?.toFixed(0)) +
    formatElement('gpxtpx:cad', sample.cadencePerMin?.toFixed(0));
  return [
    sample.startsSection ? '</trkseg><trkseg>' : '',
    `<trkpt lat="${sample.latDeg?.toFixed(7) ?? ''}" lon="${sample.lonDeg?.toFixed(7) ?? ''}">`,
    formatElement('ele', sample.elevationM?.toFixed(1)),
    formatElement('time', formatIsoTime(sample.epochMs)),
    formatElement(
      'extensions',
      formatElement('power', sample.powerW?.toFixed(0)) +
        formatElement('gpxtpx:TrackPointExtension', sensors),
    ),
    '</trkpt>',
  ].join('');
}

/** GPX 1.1 with one track for each session. */
export function buildGpxText(input: RecordingOptions | Recording = {}): string {
  const recording = resolveRecording(input);
  const tracks = splitBySession(recording).map(({ session, samples }) =>
    [
      '<trk>',
      formatElement('name', escapeText(recording.name)),
      formatElement('type', session.sport && SPORT_NAMES[session.sport]),
      `<trkseg>\n${samples.map(formatPoint).join('\n')}\n</trkseg></trk>`,
    ].join(''),
  );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">',
    ...tracks,
    '</gpx>',
  ].join('\n');
}

export function buildGpx(input: RecordingOptions | Recording = {}): Uint8Array {
  return new TextEncoder().encode(buildGpxText(input));
}
