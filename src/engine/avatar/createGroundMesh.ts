import { CircleGeometry, Mesh, ShaderMaterial, Vector3 } from 'three';
import type { Motion } from '../../core/athlete/poses/computeMotion';
import { WATER_LEVEL_M } from '../../core/athlete/poses/computeSwimPose';
import { FRONT_HUB, REAR_HUB } from '../../core/athlete/rig/bikeRig';
import { getJoint } from '../../core/athlete/rig/Skeleton';
import { lerp, smoothstep } from '../../core/basics/interpolation';
import type { VideoS } from '../../core/basics/units';
import type { Vector } from '../../core/geo/CameraPose';

const VERTEX_SHADER = /* glsl */ `
  uniform vec3 extent;
  out vec2 discPosition;
  void main() {
    discPosition = position.xy;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position.xy * extent.xy, extent.z, 1.0);
  }
`;

// The output is premultiplied.
const FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 extent;
  uniform vec3 contacts[2];
  uniform float swimWeight;
  uniform float ripplePhase;
  in vec2 discPosition;

  float getContactShadow(vec3 contact) {
    return contact.z * (1.0 - smoothstep(0.04, 0.22, length((discPosition * extent.xy - contact.xy) * vec2(1.5, 1.0))));
  }

  void main() {
    float radius = length(discPosition);
    float shadow = 0.45 * (1.0 - smoothstep(0.3, 1.0, radius));
    shadow += 0.35 * (1.0 - radius * radius) * max(getContactShadow(contacts[0]), getContactShadow(contacts[1]));
    float foam = smoothstep(0.36, 0.48, abs(fract(3.0 * radius - ripplePhase) - 0.5));
    vec4 water = vec4(mix(vec3(0.13, 0.6, 0.88), vec3(0.9, 0.98, 1.0), 0.45 * foam), 1.0);
    gl_FragColor = mix(vec4(0.0, 0.0, 0.0, shadow), water * 0.85 * (1.0 - smoothstep(0.65, 0.97, radius)), swimWeight);
  }
`;

const DISC_SEGMENT_COUNT = 16;

/** The contact shadow under a figure, which turns into rippling water under a swimmer. */
export function createGroundMesh() {
  /** Half width, half length and height. */
  const extent = new Vector3();
  /** The position and strength of the darker spot under each foot or wheel. */
  const contacts = [new Vector3(), new Vector3()] as const;
  const uniforms = {
    extent: { value: extent },
    contacts: { value: contacts },
    swimWeight: { value: 0 },
    ripplePhase: { value: 0 },
  };
  const mesh = new Mesh(
    new CircleGeometry(1, DISC_SEGMENT_COUNT),
    new ShaderMaterial({
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
      uniforms,
      depthWrite: false,
    }),
  );

  function setMotion({ skeleton, bikeWeight, swimWeight }: Motion, videoS: VideoS): void {
    const setContact = (contact: Vector3, [x, y, z]: Vector, hub: Vector) =>
      contact.set(
        lerp(x, 0, bikeWeight),
        lerp(y + 0.05, hub[1], bikeWeight),
        lerp(smoothstep(0.4, 0.1, z), 1, bikeWeight),
      );
    setContact(contacts[0], getJoint(skeleton, 'leftFoot'), FRONT_HUB);
    setContact(contacts[1], getJoint(skeleton, 'rightFoot'), REAR_HUB);
    extent.set(
      0.45 + 0.55 * swimWeight,
      0.62 + 0.45 * bikeWeight + 0.73 * swimWeight,
      WATER_LEVEL_M * swimWeight,
    );
    uniforms.swimWeight.value = swimWeight;
    uniforms.ripplePhase.value = videoS % 1;
  }

  return { mesh, setMotion };
}
