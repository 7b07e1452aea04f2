import { fail, succeed, type Result } from '../../../src/core/basics/Result';
import type { Recording } from '../../../src/core/workout/Recording';
import type { HealthFailure, HealthStore } from '../../../src/ports/HealthStore';
import type { WorkoutListing } from '../../../src/ports/WorkoutSource';

export type HealthAnswer = 'granted' | 'empty' | Exclude<HealthFailure['kind'], 'sourceFailed'>;

export interface HealthEntry {
  readonly listing: WorkoutListing;
  readonly buildRecording: () => Recording;
}

const PAGE_SIZE = 20;

export function createHealthStoreStandIn(
  entries: readonly HealthEntry[],
  getAnswer: () => HealthAnswer,
  openSettings: () => Promise<void>,
): HealthStore {
  function replyIfAllowed<Value>(reply: Result<Value, HealthFailure>): Promise<Result<Value, HealthFailure>> {
    const answer = getAnswer();
    return Promise.resolve(
      answer === 'healthDenied' || answer === 'healthUnavailable' ? fail({ kind: answer }) : reply,
    );
  }

  return {
    name: 'Health Connect',
    openSettings,
    requestAccess: () => replyIfAllowed(succeed()),
    listWorkouts(cursor) {
      const listings = getAnswer() === 'empty' ? [] : entries.map(({ listing }) => listing);
      const startIndex = Number(cursor ?? 0);
      const endIndex = startIndex + PAGE_SIZE;
      const nextCursor = endIndex < listings.length ? String(endIndex) : null;
      return replyIfAllowed(succeed({ listings: listings.slice(startIndex, endIndex), nextCursor }));
    },
    readRecording(workoutId) {
      if (getAnswer() === 'routeDenied') return Promise.resolve(fail({ kind: 'routeDenied' }));
      const entry = entries.find(({ listing }) => listing.id === workoutId);
      return replyIfAllowed(entry ? succeed(entry.buildRecording()) : fail({ kind: 'sourceFailed' }));
    },
  };
}
