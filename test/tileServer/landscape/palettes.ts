import type { MapStyle } from '../../../src/core/maps/MapProvider';

/** `0xRRGGBB`. */
export type Color = number;

const SATELLITE = {
  isPhoto: true,
  shading: 0.85,
  meadow: 0x567544,
  dryGrass: 0x7f7f58,
  forest: 0x213527,
  rock: 0x949187,
  snow: 0xeef2f6,
  town: 0x7c7c72,
  street: 0x8d8d8b,
  road: 0xa9a7a0,
  trail: 0xc4bba2,
  roofs: [0x906754, 0x9c765e, 0x7b5b4d, 0x66676b, 0x8b8c8e, 0x855d4d, 0xbdbab2, 0x55565a],
  flatRoofs: [0xc9c8c2, 0xa5a5a3, 0x85878a, 0xdedcd5, 0x9c6f5a, 0x6f7174],
  beach: 0xd2c6a2,
  shallowWater: 0x3d767b,
  deepWater: 0x17384e,
  river: 0x3d6167,
};

export type Palette = Readonly<typeof SATELLITE>;

const STANDARD: Palette = {
  isPhoto: false,
  shading: 0.22,
  meadow: 0xdde8c4,
  dryGrass: 0xe9e8d2,
  forest: 0xb2d69c,
  rock: 0xe0dcd3,
  snow: 0xfafcfd,
  town: 0xe2dbd0,
  street: 0xffffff,
  road: 0xf6c879,
  trail: 0xffffff,
  roofs: [0xcfc6b8],
  flatRoofs: [0xcfc6b8],
  beach: 0xf1e8c8,
  shallowWater: 0x8fcdf0,
  deepWater: 0x7fc2ec,
  river: 0x8fcdf0,
};

const DARK: Palette = {
  isPhoto: false,
  shading: 0.5,
  meadow: 0x282b2e,
  dryGrass: 0x2c2e31,
  forest: 0x202726,
  rock: 0x34363a,
  snow: 0x45484e,
  town: 0x2f3135,
  street: 0x52565d,
  road: 0x6e737b,
  trail: 0x484b51,
  roofs: [0x25272a],
  flatRoofs: [0x25272a],
  beach: 0x303235,
  shallowWater: 0x141a21,
  deepWater: 0x11161c,
  river: 0x141a21,
};

export const PALETTES: Readonly<Record<MapStyle, Palette>> = {
  satellite: SATELLITE,
  satLabels: SATELLITE,
  standard: STANDARD,
  dark: DARK,
};
