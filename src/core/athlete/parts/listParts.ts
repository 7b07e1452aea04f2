import type { Outfit } from '../Outfit';
import { createBodyPart } from './bodies';
import { createHairPart } from './hairstyles';
import { createHatPart, HAT_MODELS } from './hats';
import { createHeadPart, createSunglassesPart } from './headParts';
import { HEAD_MODELS } from './heads';
import type { Part } from './Part';

/** The parts of a 3D avatar by id. Parts with equal ids have equal geometry. */
export function listParts({
  body,
  head,
  hair,
  hat,
  sunglasses,
  faceAssetId,
  isBarefoot,
}: Outfit): Map<string, Part> {
  const hasSnout = faceAssetId === null;
  const coverage = hat && HAT_MODELS[hat].coverage;
  const { tail } = HEAD_MODELS[head];
  const parts = new Map<string, Part>();
  parts.set(`body/${body}/${isBarefoot}`, createBodyPart(body, isBarefoot));
  parts.set(`head/${head}/${hasSnout}`, createHeadPart(head, hasSnout));
  if (hair !== 'bald') parts.set(`hair/${hair}/${coverage}`, createHairPart(hair, coverage));
  if (hat) parts.set(`hat/${hat}/${head}`, createHatPart(hat, head));
  if (sunglasses) parts.set(`sunglasses/${head}/${hasSnout}`, createSunglassesPart(head, hasSnout));
  if (tail) parts.set(`tail/${head}`, { attachment: 'pelvis', tint: 'skin', ...tail });
  return parts;
}
