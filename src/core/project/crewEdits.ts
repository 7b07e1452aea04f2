import { toSingleLine } from '../basics/toSingleLine';
import { pickLineColor } from '../route/lineColors';
import type { FollowTarget } from '../timeline/planFollows';
import type { CrewMember, Project, ProjectEdit } from './Project';

export const MAX_CREW_SIZE = 20;
export const MAX_NAME_LENGTH = 24;

/**
 * Does nothing when the crew is full or already has that workout. A choice to show passes was made without this
 * member's home in the picture, so it is asked again.
 */
export function addCrewMember(member: Pick<CrewMember, 'id' | 'workoutId' | 'name'>): ProjectEdit {
  return (project) => {
    const { crew, routeColor, marker, privacyPasses } = project;
    if (crew.length >= MAX_CREW_SIZE || crew.some(({ workoutId }) => workoutId === member.workoutId))
      return project;
    const color = pickLineColor([routeColor, ...crew.map(({ color }) => color)]);
    const name = toSingleLine(member.name, MAX_NAME_LENGTH);
    return {
      ...project,
      crew: [...crew, { ...member, name, color, marker: marker === 'photo' ? 'dot' : marker }],
      privacyPasses: privacyPasses === 'show' ? 'undecided' : privacyPasses,
    };
  };
}

export function updateCrewMember(
  memberId: string,
  changes: Partial<Pick<CrewMember, 'name' | 'color' | 'marker'>>,
): ProjectEdit {
  return (project) => ({
    ...project,
    crew: project.crew.map((member) => (member.id === memberId ? { ...member, ...changes } : member)),
  });
}

export function removeCrewMember(memberId: string): ProjectEdit {
  return (project) => {
    const { crew, follow } = project;
    const isFollowed = follow.kind === 'member' && follow.memberId === memberId;
    return {
      ...project,
      crew: crew.filter(({ id }) => id !== memberId),
      follow: isFollowed ? { kind: 'leader' } : follow,
    };
  };
}

export function setOwnerName(ownerName: string): ProjectEdit {
  return (project) => ({ ...project, ownerName });
}

export function getFollowTarget({ follow, crew }: Project): FollowTarget {
  if (follow.kind === 'member') return crew.findIndex(({ id }) => id === follow.memberId) + 1;
  return follow.kind === 'leader' ? 'leader' : 0;
}

export function setFollowTarget(target: FollowTarget): ProjectEdit {
  return (project) => {
    if (target === 'leader') return { ...project, follow: { kind: 'leader' } };
    const member = project.crew[target - 1];
    return { ...project, follow: member ? { kind: 'member', memberId: member.id } : { kind: 'owner' } };
  };
}
