import { quat2 } from 'gl-matrix';
import { ShaderMaterial, type Texture } from 'three';
import { COLOR_SLOTS, type Avatar } from '../../core/athlete/Avatar';
import { BONES, HEAD_CENTER, HEAD_SCALE } from '../../core/athlete/rig/bones';
import type { BoneTransform } from '../../core/athlete/rig/Skeleton';
import { parseHexColor } from '../../core/basics/Rgb';
import { FACE_SIZE_M } from './createFaceTexture';

const DUAL_QUATERNION_LENGTH = 8;
const OUTLINE_WIDTH_M = 0.02;

// Dual quaternions keep a bent joint's volume. The studio lights are fixed to the view, so the figure is as bright
// on a night run as at noon.
const VERTEX_SHADER = /* glsl */ `
  uniform vec4 bones[${2 * BONES.length}];
  uniform vec3 palette[${COLOR_SLOTS.length}];
  uniform float waterLevel;
  uniform float inflation;
  in vec4 tint;
  in vec3 finish;
  in vec3 boneIndices;
  in vec3 boneWeights;
  out vec3 albedo;
  out vec3 viewNormal;
  out vec3 facePosition;
  out vec2 opennessAndGloss;
  out float waterDepth;

  vec3 rotateVector(vec4 rotation, vec3 vector) {
    return vector + 2.0 * cross(rotation.xyz, cross(rotation.xyz, vector) + rotation.w * vector);
  }

  void addBone(float boneIndex, float weight, inout vec4 real, inout vec4 dual) {
    int index = 2 * int(boneIndex);
    vec4 rotation = bones[index];
    float signedWeight = dot(real, rotation) < 0.0 ? -weight : weight;
    real += signedWeight * rotation;
    dual += signedWeight * bones[index + 1];
  }

  void main() {
    vec4 real = vec4(0.0);
    vec4 dual = vec4(0.0);
    addBone(boneIndices.x, boneWeights.x, real, dual);
    addBone(boneIndices.y, boneWeights.y, real, dual);
    addBone(boneIndices.z, boneWeights.z, real, dual);
    dual /= length(real);
    real = normalize(real);
    vec3 translation = 2.0 * (real.w * dual.xyz - dual.w * real.xyz + cross(real.xyz, dual.xyz));
    vec3 posed = rotateVector(real, position + inflation * normal) + translation;

    vec3 fromHead = (position - vec3(${HEAD_CENTER.join(', ')})) / ${FACE_SIZE_M * HEAD_SCALE};
    facePosition = vec3(0.5 - fromHead.x, 0.5 + fromHead.z, finish.z * fromHead.y);
    albedo = tint.a < 0.0 ? tint.rgb : palette[int(tint.a)];
    viewNormal = normalMatrix * rotateVector(real, normal);
    opennessAndGloss = finish.xy;
    waterDepth = waterLevel - posed.z;
    gl_Position = projectionMatrix * (modelViewMatrix * vec4(posed, 1.0));
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform sampler2D face;
  in vec3 albedo;
  in vec3 viewNormal;
  in vec3 facePosition;
  in vec2 opennessAndGloss;
  in float waterDepth;

  const vec3 KEY_DIRECTION = normalize(vec3(0.42, 0.6, 0.68));
  const vec3 HALF_DIRECTION = normalize(KEY_DIRECTION + vec3(0.0, 0.0, 1.0));
  const vec3 SHADE = vec3(0.66, 0.61, 0.68);
  const vec3 LIGHT = vec3(1.07, 1.05, 1.01);
  const vec3 RIM = vec3(0.34, 0.37, 0.42);
  const vec3 WATER = vec3(0.1, 0.56, 0.84);

  void main() {
    vec3 color = albedo;
    if (facePosition.z > 0.0) {
      vec4 decal = textureLod(face, facePosition.xy, 0.0);
      color = color * (1.0 - decal.a) + decal.rgb;
    }
    vec3 normal = normalize(viewNormal);
    float openness = opennessAndGloss.x;
    float diffuse = smoothstep(-0.35, 1.05, dot(normal, KEY_DIRECTION));
    float edge = 1.0 - abs(normal.z);
    float highlight = smoothstep(0.88, 1.02, dot(normal, HALF_DIRECTION));

    color = (color + 0.03) * mix(SHADE, LIGHT, diffuse) * mix(0.68, 0.97, openness);
    color += (1.0 - color) * RIM * edge * edge * openness * (0.9 - 0.25 * normal.x + 0.3 * normal.y);
    color += 0.34 * opennessAndGloss.y * highlight * highlight;
    gl_FragColor = vec4(mix(color, WATER, waterDepth > 0.0 ? 0.4 + waterDepth : 0.0), 1.0);
  }
`;

const OUTLINE_FRAGMENT_SHADER = /* glsl */ `
  void main() {
    gl_FragColor = vec4(1.0);
  }
`;

export function createFigureMaterial(colors: Avatar['colors'], face: Texture | null) {
  const bones = new Float32Array(DUAL_QUATERNION_LENGTH * BONES.length);
  const waterLevel = { value: -1 };
  const palette = Float32Array.from(COLOR_SLOTS.flatMap((slot) => parseHexColor(colors[slot])));
  const uniforms = {
    bones: { value: bones },
    palette: { value: palette },
    face: { value: face },
    waterLevel,
  };
  return {
    material: new ShaderMaterial({
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
      uniforms: { ...uniforms, inflation: { value: 0 } },
    }),
    /** Draws an inflated white copy. Behind the figure, it leaves a rim that sets it off from any ground. */
    outlineMaterial: new ShaderMaterial({
      vertexShader: VERTEX_SHADER,
      fragmentShader: OUTLINE_FRAGMENT_SHADER,
      uniforms: { ...uniforms, inflation: { value: OUTLINE_WIDTH_M } },
      depthTest: false,
    }),
    setBones(transforms: readonly BoneTransform[]) {
      transforms.forEach(({ rotation, translation }, index) => {
        quat2.fromRotationTranslation(bones.subarray(DUAL_QUATERNION_LENGTH * index), rotation, translation);
      });
    },
    setWaterLevel(heightM: number) {
      waterLevel.value = heightM;
    },
  };
}
