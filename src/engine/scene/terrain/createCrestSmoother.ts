import {
  CustomBlending,
  DoubleSide,
  FramebufferTexture,
  GLSL3,
  Mesh,
  OneFactor,
  RawShaderMaterial,
} from 'three';
import type { PixelSize } from '../../../core/basics/frameGeometry';
import { CREST_EDGE_STRIDE } from '../../../core/terrain/appendCrestEdges';
import { createQuadBatch } from '../createQuadBatch';
import { RENDER_ORDER } from '../SceneLayer';

const VERTEX_SHADER = /* glsl */ `
  uniform mat4 projectionMatrix, viewMatrix;
  uniform vec2 pictureSize;
  in vec2 position;
  in vec3 start, end; // relative to the eye
  out float coverage;
  out vec2 outward;

  vec4 project(vec3 fromEye) {
    vec4 clip = projectionMatrix * vec4(mat3(viewMatrix) * fromEye, 1.0);
    return vec4(clip.xyz / clip.w, clip.w);
  }

  void main() {
    vec4 from = project(start);
    vec4 to = project(end);
    vec2 along = (to.xy - from.xy) * pictureSize;
    // The ground always lies below its crest.
    outward = abs(along.x) >= abs(along.y) ? vec2(0.0, 1.0) : vec2(-sign(along.x * along.y), 0.0);
    coverage = 0.5 - 0.5 * position.y;
    vec3 point = mix(from.xyz, to.xyz, position.x);
    point.xy += (1.0 - coverage) * 2.0 * outward / pictureSize;
    gl_Position = min(from.w, to.w) > 0.0 ? vec4(point, 1.0) : vec4(2.0, 2.0, 2.0, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  precision highp float;
  uniform sampler2D picture;
  uniform vec2 pictureSize;
  in float coverage;
  in vec2 outward;
  out vec4 fragmentColor;

  void main() {
    fragmentColor = vec4(textureLod(picture, (gl_FragCoord.xy - outward) / pictureSize, 0.0).rgb, coverage);
  }
`;

/**
 * Antialiases ridge lines, the terrain's only hard edges, by extending the ground's colour over a one-pixel fringe
 * beyond each crest edge. Multisampling the whole frame would more than double its cost on a software GPU.
 */
export function createCrestSmoother() {
  const batch = createQuadBatch({ start: 3, end: 3 });
  const uniforms = { picture: { value: new FramebufferTexture(1, 1) }, pictureSize: { value: [1, 1] } };
  const material = new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms,
    blending: CustomBlending,
    blendSrcAlpha: OneFactor,
    side: DoubleSide,
    depthWrite: false,
  });
  const mesh = new Mesh(batch.geometry, material);
  mesh.frustumCulled = false;
  mesh.renderOrder = RENDER_ORDER.crests;
  mesh.onBeforeRender = (renderer) => renderer.copyFramebufferToTexture(uniforms.picture.value);

  return {
    mesh,
    setEdges(edges: readonly number[], { widthPx, heightPx }: PixelSize) {
      mesh.visible = edges.length > 0;
      batch.allocateQuads(edges.length / CREST_EDGE_STRIDE).set(edges);
      const [width, height] = uniforms.pictureSize.value;
      if (width === widthPx && height === heightPx) return;
      uniforms.picture.value.dispose();
      uniforms.picture.value = new FramebufferTexture(widthPx, heightPx);
      uniforms.pictureSize.value = [widthPx, heightPx];
    },
    dispose() {
      uniforms.picture.value.dispose();
      batch.geometry.dispose();
      material.dispose();
    },
  };
}
