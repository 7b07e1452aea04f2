import type { BundledTrackId } from '../music/MusicChoice';
import type { Project, ProjectEdit } from './Project';

type LookStyle = Pick<
  Project,
  'camera' | 'mapStyle' | 'mapColoring' | 'themeId' | 'panelTheme' | 'routeColor'
>;

/** A preset of Simple mode. It is Pro when its theme or its map colouring is. */
export interface Look extends LookStyle {
  readonly trackId: BundledTrackId;
}

export const LOOK_IDS = [
  'classic',
  'calm',
  'recap',
  'raceDay',
  'epic',
  'coverStory',
  'postcard',
  'afterDark',
] as const;
export type LookId = (typeof LOOK_IDS)[number];

export const LOOKS: Readonly<Record<LookId, Look>> = {
  classic: {
    camera: 'follow',
    mapStyle: 'satellite',
    mapColoring: 'natural',
    themeId: 'basic',
    panelTheme: 'broadcast',
    routeColor: '#FF5A1F',
    trackId: 'stride',
  },
  calm: {
    camera: 'orbit',
    mapStyle: 'satellite',
    mapColoring: 'natural',
    themeId: 'minimal',
    panelTheme: 'glass',
    routeColor: '#FFFFFF',
    trackId: 'drift',
  },
  recap: {
    camera: 'overview',
    mapStyle: 'dark',
    mapColoring: 'natural',
    themeId: 'year',
    panelTheme: 'clean',
    routeColor: '#C6F432',
    trackId: 'pulse',
  },
  raceDay: {
    camera: 'follow',
    mapStyle: 'satLabels',
    mapColoring: 'natural',
    themeId: 'finisher',
    panelTheme: 'broadcast',
    routeColor: '#FF3355',
    trackId: 'stride',
  },
  epic: {
    camera: 'follow',
    mapStyle: 'satellite',
    mapColoring: 'goldenHour',
    themeId: 'cinema',
    panelTheme: 'clean',
    routeColor: '#FFE2A0',
    trackId: 'summit',
  },
  coverStory: {
    camera: 'orbit',
    mapStyle: 'satellite',
    mapColoring: 'monochrome',
    themeId: 'magazine',
    panelTheme: 'paper',
    routeColor: '#FFD21F',
    trackId: 'summit',
  },
  postcard: {
    camera: 'follow',
    mapStyle: 'satellite',
    mapColoring: 'goldenHour',
    themeId: 'polaroid',
    panelTheme: 'paper',
    routeColor: '#FF3355',
    trackId: 'drift',
  },
  afterDark: {
    camera: 'follow',
    mapStyle: 'satellite',
    mapColoring: 'night',
    themeId: 'basic',
    panelTheme: 'glass',
    routeColor: '#19E3CF',
    trackId: 'pulse',
  },
};

/** The user's own song, or their choice of silence, is kept. */
export function applyLook(lookId: LookId): ProjectEdit {
  const { trackId, ...style } = LOOKS[lookId];
  return (project) => ({
    ...project,
    ...style,
    routeColorBy: 'solid',
    music: project.music.kind === 'bundled' ? { kind: 'bundled', trackId } : project.music,
  });
}

/** The look whose picture the project has; null once the user has changed a part of it. */
export function findLook(project: Project): LookId | null {
  const hasLook = (lookId: LookId) => {
    const { trackId, ...style } = LOOKS[lookId];
    return (Object.keys(style) as (keyof LookStyle)[]).every((key) => project[key] === style[key]);
  };
  return project.routeColorBy === 'solid' ? (LOOK_IDS.find(hasLook) ?? null) : null;
}
