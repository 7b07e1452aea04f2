import { Matrix4, Vector3, type PerspectiveCamera } from 'three';
import { getCameraAxes, type CameraPose } from '../../core/geo/CameraPose';
import { getViewRange } from '../../core/terrain/viewRange';

export function poseCamera(camera: PerspectiveCamera, pose: CameraPose, aspectRatio: number): void {
  const { right, up, forward } = getCameraAxes(pose.headingDeg, pose.pitchDeg);
  const { nearM, farM } = getViewRange(pose);
  const rotation = new Matrix4().makeBasis(
    new Vector3(...right),
    new Vector3(...up),
    new Vector3(...forward).negate(),
  );
  camera.position.set(pose.eye.xM, pose.eye.yM, pose.eye.zM);
  camera.quaternion.setFromRotationMatrix(rotation);
  camera.fov = pose.verticalFovDeg;
  camera.aspect = aspectRatio;
  camera.near = nearM;
  camera.far = farM;
  camera.updateProjectionMatrix();
  camera.updateMatrixWorld();
}
