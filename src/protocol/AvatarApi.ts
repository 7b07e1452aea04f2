// SKELETON
export interface AvatarApi {}
