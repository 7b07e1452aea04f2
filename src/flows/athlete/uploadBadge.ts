import type { Wearer } from '../../core/athlete/Outfit';
import { succeed, type Result } from '../../core/basics/Result';
import type { EngineClient, EngineLost } from '../engineClient/EngineClient';

export async function uploadBadge(
  client: EngineClient,
  { badgeAssetId }: Wearer,
): Promise<Result<void, EngineLost>> {
  return badgeAssetId ? await client.uploadAsset(badgeAssetId) : succeed();
}
