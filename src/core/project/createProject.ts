import { DEFAULT_AVATAR } from '../athlete/Avatar';
import type { Workout } from '../workout/Workout';
import { DEFAULT_SPEEDUP, setDestination } from './lengthEdits';
import { LOOKS } from './looks';
import type { Project } from './Project';

export interface NewProjectOptions extends Pick<
  Project,
  'id' | 'title' | 'units' | 'videoLang' | 'privacyM'
> {
  readonly nowMs: number;
}

/** Nothing in a new project needs Pro. The sample opens as a Story, so that a first video is quick to make. */
export function createProject(workout: Workout, { nowMs, ...options }: NewProjectOptions): Project {
  const { trackId, ...style } = LOOKS.classic;
  const project: Project = {
    ...options,
    ...style,
    workoutId: workout.id,
    updatedAtMs: nowMs,
    mode: 'simple',
    destination: null,
    aspect: '9:16',
    res: 720,
    fps: 30,
    lengthMode: 'auto',
    speedup: DEFAULT_SPEEDUP,
    fixedS: 45,

    sport: workout.sport,
    maxHeartRateBpm: null,

    cameraDistance: 0,
    cameraHeading: 'auto',
    highlightEmphasis: 0.6,
    highlightToggles: { maxSpeed: true, peak: true, hrMax: true, climb: true, km: true },

    marker: 'dot',
    badgeAssetId: null,
    avatar: DEFAULT_AVATAR,

    raceName: '',
    bib: '',
    finishTimeS: null,

    decorations: [],
    photos: [],

    statToggles: {
      title: true,
      date: true,
      distance: true,
      pace: true,
      elevation: true,
      time: true,
      heartRate: true,
      heartRateZone: false,
      cadence: false,
      power: false,
      profile: true,
    },
    routeColorBy: 'solid',

    music: { kind: 'bundled', trackId },
    musicVolume: 1,

    trim: null,
    privacyPasses: 'undecided',
    skipStops: true,
    segments: null,
    ownerName: '',
    crew: [],
    follow: { kind: 'leader' },
  };
  return workout.source === 'sample' ? setDestination('story')(project) : project;
}
