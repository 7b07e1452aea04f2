import { GLSL3, RawShaderMaterial, Vector3, type IUniform, type Texture } from 'three';
import { SKY_COLOR_GLSL } from '../atmosphereShader';

// Light and haze vary slowly, so they are computed per vertex; a fragment costs its texture reads and a multiply-add.
const VERTEX_SHADER = /* glsl */ `
  uniform mat4 projectionMatrix, viewMatrix;
  uniform vec3 hazeColor, sunlight, shade;
  uniform vec3 hazeRange; // start, length, far
  uniform vec3 cornerFromEye;
  uniform vec3 fineWindow, coarseWindow; // u, v, scale
  uniform float patchSize, detail, hazeDensity;
  in vec3 position; // u, v, and 1 at the bottom of a skirt
  in vec3 surface, parentSurface; // height, slope towards east, slope towards north
  out vec2 fineUv;
  #ifdef CROSS_FADE
    out vec2 coarseUv;
  #endif
  out vec3 gain, haze;
  ${SKY_COLOR_GLSL}

  const float SKIRT_DEPTH_RATIO = 0.04;

  void main() {
    vec3 ground = mix(parentSurface, surface, detail);
    vec3 fromEye = cornerFromEye + vec3(position.x * patchSize, -position.y * patchSize, ground.x);
    float range = length(fromEye);

    float facing = dot(normalize(vec3(-ground.yz, 1.0)), sunDirection) - sunDirection.z;
    vec3 light = mix(shade, sunlight, 0.5 + 0.5 * facing / sqrt(facing * facing + 0.16));
    float clarity = exp(-hazeDensity * max(range - hazeRange.x, 0.0) / hazeRange.y);
    clarity *= 1.0 - smoothstep(0.55 * hazeRange.z, 0.95 * hazeRange.z, range);
    gain = light * clarity;
    haze = mix(getSkyColor(fromEye / range), hazeColor, clarity * (2.0 - clarity)) * (1.0 - clarity);

    fineUv = fineWindow.xy + position.xy * fineWindow.z;
    #ifdef CROSS_FADE
      coarseUv = coarseWindow.xy + position.xy * coarseWindow.z;
    #endif
    fromEye.z -= position.z * SKIRT_DEPTH_RATIO * patchSize;
    gl_Position = projectionMatrix * vec4(mat3(viewMatrix) * fromEye, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  precision highp float;
  uniform sampler2D fineImage, coarseImage;
  uniform float detail, anisotropy, saturation;
  in vec2 fineUv;
  #ifdef CROSS_FADE
    in vec2 coarseUv;
  #endif
  in vec3 gain, haze;
  out vec4 fragmentColor;

  // Ground seen at a slant would otherwise take its mip level from the foreshortened axis alone.
  const float MIP_BIAS = -0.5;

  vec3 sampleImage(sampler2D image, vec2 uv) {
    #ifdef ANISOTROPIC
      // Two reads, one above the other on screen, each cover half of the pixel and so can use a finer mip level.
      vec2 offset = 0.25 * anisotropy * dFdy(uv);
      float bias = MIP_BIAS - 0.75 * anisotropy;
      return 0.5 * (texture(image, uv - offset, bias).rgb + texture(image, uv + offset, bias).rgb);
    #else
      return texture(image, uv, MIP_BIAS).rgb;
    #endif
  }

  void main() {
    vec3 color = sampleImage(fineImage, fineUv);
    #ifdef CROSS_FADE
      color = mix(sampleImage(coarseImage, coarseUv), color, detail);
    #endif
    color = mix(vec3(dot(color, vec3(0.299, 0.587, 0.114))), color, saturation);
    fragmentColor = vec4(color * gain + haze, 1.0);
  }
`;

export function createPatchUniforms() {
  return {
    cornerFromEye: { value: new Vector3() },
    patchSize: { value: 0 },
    detail: { value: 0 },
    anisotropy: { value: 0 },
    fineImage: { value: null as Texture | null },
    fineWindow: { value: new Vector3() },
    coarseImage: { value: null as Texture | null },
    coarseWindow: { value: new Vector3() },
  };
}

export function createPatchMaterial(
  uniforms: Record<string, IUniform>,
  defines: { readonly CROSS_FADE: boolean; readonly ANISOTROPIC: boolean },
): RawShaderMaterial {
  return new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    defines,
    uniforms,
  });
}
