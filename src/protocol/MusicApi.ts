// SKELETON
export interface MusicApi {}
