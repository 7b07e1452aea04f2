import {
  CustomBlending,
  GLSL3,
  GreaterDepth,
  LessEqualDepth,
  OneFactor,
  RawShaderMaterial,
  type IUniform,
  type Vector2,
} from 'three';

export interface StrokePass {
  readonly extraRadiusU: number;
  /** Multiplies the line's colour. */
  readonly brightness: number;
  readonly opacity: IUniform<number>;
  /** Draws the parts behind the terrain instead of the parts in front of it. */
  readonly isOccluded: boolean;
}

const VERTEX_SHADER = /* glsl */ `
  uniform mat4 projectionMatrix;
  uniform vec2 frameSize;
  uniform float pixelSize, extraRadius;
  in vec2 position; // 0 at the start or 1 at the end; -1 or 1 across
  in vec4 start, end; // x, y, depth, radius
  in vec3 startColor, endColor;
  in vec2 startTangent, endTangent;
  out vec4 capsule; // along, across, length, radius
  out vec2 joinSides;
  out vec3 color;

  // The line is wider on screen than on the ground, so it is tested from nearer than it lies.
  const float DEPTH_RATIO = 0.95;

  void main() {
    float segmentLength = distance(start.xy, end.xy);
    vec2 along = segmentLength > 1e-4 ? (end.xy - start.xy) / segmentLength : vec2(1.0, 0.0);
    vec4 endpoint = mix(start, end, position.x);
    float radius = endpoint.w + extraRadius;
    vec2 corner = vec2(2.0 * position.x - 1.0, position.y) * (radius + pixelSize);
    vec2 point = endpoint.xy + along * corner.x + vec2(-along.y, along.x) * corner.y;

    capsule = vec4(position.x * segmentLength + corner.x, corner.y, segmentLength, radius) / pixelSize;
    joinSides = vec2(dot(point - start.xy, startTangent), dot(end.xy - point, endTangent));
    color = mix(startColor, endColor, position.x);
    vec4 clip = projectionMatrix * vec4(0.0, 0.0, -endpoint.z * DEPTH_RATIO, 1.0);
    gl_Position = vec4((2.0 * point / frameSize - 1.0) * vec2(1.0, -1.0), max(clip.z / clip.w, -1.0), 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  precision highp float;
  uniform float brightness, opacity;
  in vec4 capsule;
  in vec2 joinSides;
  in vec3 color;
  out vec4 fragmentColor;

  void main() {
    float offset = length(vec2(capsule.x - clamp(capsule.x, 0.0, capsule.z), capsule.y));
    float coverage = clamp(capsule.w - offset + 0.5, 0.0, 1.0);
    // Translucent neighbours meet at the bisector of their join, so that no pixel is blended twice.
    if (opacity < 1.0 && min(joinSides.x, joinSides.y) < 0.0) coverage = 0.0;
    fragmentColor = vec4(color * brightness, coverage * opacity);
  }
`;

/** Draws each segment as an antialiased capsule, which gives round caps and joins. Both uniforms are in U. */
export function createStrokeMaterial(
  pass: StrokePass,
  viewUniforms: { frameSize: IUniform<Vector2>; pixelSize: IUniform<number> },
): RawShaderMaterial {
  return new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: {
      ...viewUniforms,
      extraRadius: { value: pass.extraRadiusU },
      brightness: { value: pass.brightness },
      opacity: pass.opacity,
    },
    blending: CustomBlending,
    blendSrcAlpha: OneFactor,
    depthFunc: pass.isOccluded ? GreaterDepth : LessEqualDepth,
    depthWrite: false,
  });
}
