import {
  CustomBlending,
  Mesh,
  OneFactor,
  OneMinusSrcAlphaFactor,
  PlaneGeometry,
  ShaderMaterial,
  Vector4,
  type Texture,
} from 'three';

const VERTEX_SHADER = /* glsl */ `
  uniform vec4 source;
  uniform vec4 target;
  out vec2 atlasUv;
  void main() {
    atlasUv = source.xy + uv * source.zw;
    gl_Position = vec4(2.0 * (target.xy + uv * target.zw) - 1.0, 0.0, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform sampler2D atlas;
  uniform float opacity;
  in vec2 atlasUv;
  void main() {
    gl_FragColor = opacity * textureLod(atlas, atlasUv, 0.0);
  }
`;

/**
 * Copies a rectangle of a premultiplied `atlas` over the scene. `source` and `target` hold left, bottom, width and
 * height, as fractions of the atlas and of the frame.
 */
export function createSpriteMesh(atlas: Texture) {
  const uniforms = {
    atlas: { value: atlas },
    source: { value: new Vector4() },
    target: { value: new Vector4() },
    opacity: { value: 1 },
  };
  const material = new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms,
    depthTest: false,
    depthWrite: false,
    blending: CustomBlending,
    blendSrc: OneFactor,
    blendDst: OneMinusSrcAlphaFactor,
  });
  const mesh = new Mesh(new PlaneGeometry(), material);
  mesh.frustumCulled = false;
  return { mesh, uniforms };
}
