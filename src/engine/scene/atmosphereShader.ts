import type { IUniform } from 'three';
import type { Atmosphere } from '../../core/maps/getAtmosphere';

export type AtmosphereUniforms = Record<keyof Atmosphere, IUniform>;

/** Shared by the sky and the terrain's haze, so that the ground meets the sky without an edge. */
export const SKY_COLOR_GLSL = /* glsl */ `
  uniform vec3 zenithColor, horizonColor, glowColor, sunDirection;

  vec3 getSkyColor(vec3 direction) {
    float sunward = 0.5 + 0.5 * dot(direction.xy, normalize(sunDirection.xy));
    vec3 horizon = mix(horizonColor, glowColor, sunward * sunward * sunward);
    float altitude = max(direction.z, 0.0);
    return mix(zenithColor, horizon, exp(-9.0 * altitude * altitude / (altitude + 0.015)));
  }
`;

export function createAtmosphereUniforms(): AtmosphereUniforms {
  return {
    zenithColor: { value: null },
    horizonColor: { value: null },
    glowColor: { value: null },
    hazeColor: { value: null },
    hazeDensity: { value: null },
    sunlight: { value: null },
    shade: { value: null },
    saturation: { value: null },
    sunDirection: { value: null },
  };
}

export function setAtmosphereUniforms(uniforms: AtmosphereUniforms, atmosphere: Atmosphere): void {
  for (const name of Object.keys(uniforms) as (keyof Atmosphere)[]) uniforms[name].value = atmosphere[name];
}
