import { createTileStore } from '../../../src/engine/tiles/createTileStore';

const store = createTileStore();

/** Resolves to `tile`, `missing` or the kind of the failure. */
async function getOutcome(source, tile, signal?) {
  const result = await store.getTile(source, tile, signal);
  if (!result.ok) return result.failure.kind;
  return result.value ? 'tile' : 'missing';
}

// An export runs without these, so the store must too.
Object.assign(window, {
  store,
  getOutcome,
  setTimeout: () => 0,
  setInterval: () => 0,
  requestAnimationFrame: () => 0,
});
