import { GLSL3, Mesh, PlaneGeometry, RawShaderMaterial } from 'three';
import { getMaxSkyFraction } from '../../core/terrain/viewRange';
import { SKY_COLOR_GLSL, type AtmosphereUniforms } from './atmosphereShader';
import { RENDER_ORDER, type SceneLayer } from './SceneLayer';

const VERTEX_SHADER = /* glsl */ `
  uniform mat4 projectionMatrix, viewMatrix;
  in vec3 position;
  out vec3 skyColor;
  ${SKY_COLOR_GLSL}

  void main() {
    vec3 viewRay = vec3(position.x / projectionMatrix[0][0], position.y / projectionMatrix[1][1], -1.0);
    skyColor = getSkyColor(normalize(viewRay * mat3(viewMatrix)));
    gl_Position = vec4(position.xy, 1.0, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  precision mediump float;
  in vec3 skyColor;
  out vec4 fragmentColor;

  void main() {
    fragmentColor = vec4(skyColor, 1.0);
  }
`;

const COLUMN_COUNT = 6;
const ROW_COUNT = 64;
const INDICES_PER_ROW = 6 * COLUMN_COUNT;

/** The upper rows of a screen-filling grid on the far plane, drawn after the terrain so that only uncovered pixels are shaded. */
export function createSkyLayer(atmosphere: AtmosphereUniforms): SceneLayer {
  const geometry = new PlaneGeometry(2, 2, COLUMN_COUNT, ROW_COUNT);
  const material = new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: atmosphere,
    depthWrite: false,
  });
  const mesh = new Mesh(geometry, material);
  mesh.frustumCulled = false;
  mesh.renderOrder = RENDER_ORDER.sky;

  return {
    object: mesh,
    update({ pose }, { terrain }) {
      geometry.setDrawRange(
        0,
        Math.ceil(getMaxSkyFraction(pose, terrain.minHeightM) * ROW_COUNT) * INDICES_PER_ROW,
      );
    },
    dispose() {
      geometry.dispose();
      material.dispose();
    },
  };
}
