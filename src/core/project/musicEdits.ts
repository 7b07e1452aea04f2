import { clamp } from '../basics/interpolation';
import type { MusicChoice, OwnSong } from '../music/MusicChoice';
import { MIN_SONG_DURATION_S } from '../music/songLimits';
import type { ProjectEdit } from './Project';

export function setMusic(music: MusicChoice): ProjectEdit {
  return (project) => ({ ...project, music });
}

export function setMusicVolume(volume: number): ProjectEdit {
  return (project) => ({ ...project, musicVolume: clamp(volume, 0, 1) });
}

function getMaxSongStartS({ analysis }: OwnSong): number {
  return Math.floor(analysis.durationS - MIN_SONG_DURATION_S);
}

export function setSongStart(startS: number): ProjectEdit {
  return (project) => {
    const { music } = project;
    if (music.kind !== 'own') return project;
    return { ...project, music: { ...music, startS: clamp(startS, 0, getMaxSongStartS(music)) } };
  };
}
