import { atom, type Atom } from 'jotai/vanilla';
import { fail, type Result } from '../../core/basics/Result';
import type { HealthFailure } from '../../ports/HealthStore';
import type { SyncFailure } from '../../ports/SyncAccount';
import type { WorkoutListing, WorkoutPage } from '../../ports/WorkoutSource';
import type { FlowContext } from '../FlowContext';

export type { WorkoutListing };
export type ListSource = 'health' | 'watch' | 'sync';
type ListFailure = HealthFailure | SyncFailure;

export interface WorkoutList extends WorkoutPage {
  readonly source: ListSource;
  readonly isLoading: boolean;
  readonly failure: ListFailure | null;
}

/** The paged list of one source's workouts. */
export function createWorkoutList({
  ports,
  store,
  isOnlineAtom,
}: Pick<FlowContext, 'ports' | 'store' | 'isOnlineAtom'>) {
  const { healthStore, syncAccount } = ports;
  const listAtom = atom<WorkoutList | null>(null);

  async function fetchPage({ source, nextCursor }: WorkoutList): Promise<Result<WorkoutPage, ListFailure>> {
    if (source !== 'sync') return healthStore.listWorkouts(nextCursor);
    return store.get(isOnlineAtom) ? syncAccount.listWorkouts(nextCursor) : fail({ kind: 'offline' });
  }

  /** Shows `list` as loading during `request`. Resolves to null on failure, or if another list has replaced it. */
  async function awaitReply<Value>(list: WorkoutList, request: Promise<Result<Value, ListFailure>>) {
    const loadingList = { ...list, isLoading: true, failure: null };
    store.set(listAtom, loadingList);
    const reply = await request;
    if (store.get(listAtom) !== loadingList) return null;
    if (reply.ok) return reply;
    store.set(listAtom, { ...list, isLoading: false, failure: reply.failure });
    return null;
  }

  /** Goes on past pages that add nothing. */
  async function loadPage(list: WorkoutList): Promise<void> {
    const page = await awaitReply(list, fetchPage(list));
    if (!page) return;
    const { listings, nextCursor } = page.value;
    // A workout that is added between two requests shifts the pages, which repeats a listing.
    const knownIds = new Set(list.listings.map(({ id }) => id));
    const added = listings.filter(
      ({ id, watchApp }) => !knownIds.has(id) && (list.source !== 'watch' || watchApp),
    );
    const nextList = {
      ...list,
      listings: [...list.listings, ...added],
      nextCursor,
      isLoading: false,
      failure: null,
    };
    if (added.length === 0 && nextCursor !== null) return loadPage(nextList);
    store.set(listAtom, nextList);
  }

  async function openList(source: ListSource): Promise<void> {
    const list = createEmptyList(source);
    if (source === 'sync' || (await awaitReply(list, healthStore.requestAccess()))) await loadPage(list);
  }

  /** Loads the next page, or retries the one that failed. It never prompts. */
  async function loadMore(): Promise<void> {
    const list = store.get(listAtom);
    if (list && !list.isLoading) await loadPage(list);
  }

  return {
    listAtom: listAtom as Atom<WorkoutList | null>,
    openList,
    loadMore,
    closeList: () => store.set(listAtom, null),
  };
}

function createEmptyList(source: ListSource): WorkoutList {
  return { source, listings: [], nextCursor: null, isLoading: false, failure: null };
}
