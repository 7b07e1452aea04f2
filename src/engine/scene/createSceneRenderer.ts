import { Color, LinearSRGBColorSpace, PerspectiveCamera, Scene, WebGLRenderer } from 'three';
import { ASPECT_RATIOS } from '../../core/basics/frameGeometry';
import type { Vector } from '../../core/geo/CameraPose';
import { getAtmosphere } from '../../core/maps/getAtmosphere';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { Terrain } from '../../core/terrain/createTerrain';
import type { Flyover, View } from '../render/loadFlyover';
import type { TileStore } from '../tiles/TileStore';
import { createAtmosphereUniforms, setAtmosphereUniforms } from './atmosphereShader';
import { createSkyLayer } from './createSkyLayer';
import { createRouteLayer } from './line/createRouteLayer';
import { poseCamera } from './poseCamera';
import type { SceneLayer } from './SceneLayer';
import { createImageryCache, type ImageryCache } from './terrain/createImageryCache';
import { createTerrainLayer } from './terrain/createTerrainLayer';

/** The 3D picture, in one GL context. Shaders, textures and meshes survive a change of storyboard. */
export interface SceneRenderer {
  readonly canvas: HTMLCanvasElement;
  readonly imagery: ImageryCache;
  /** Takes ownership of `avatarLayer`. */
  setStoryboard(storyboard: Storyboard, flyover: Flyover, avatarLayer: SceneLayer): void;
  /** Starts the GPU drawing, with whatever imagery is loaded. Reading the canvas waits for it. */
  drawScene(view: View): void;
  /** Stays true after the browser restores the context, because the imagery's bitmaps are closed once uploaded. */
  isContextLost(): boolean;
  dispose(): void;
}

export function createSceneRenderer(tiles: TileStore): SceneRenderer {
  const renderer = new WebGLRenderer({ powerPreference: 'high-performance', preserveDrawingBuffer: true });
  renderer.outputColorSpace = LinearSRGBColorSpace;
  const canvas = renderer.domElement;
  const camera = new PerspectiveCamera();
  const atmosphereUniforms = createAtmosphereUniforms();
  const imagery = createImageryCache(renderer, tiles);
  const routeLayer = createRouteLayer();
  const layers = [
    createTerrainLayer(imagery, atmosphereUniforms),
    createSkyLayer(atmosphereUniforms),
    routeLayer,
  ];
  const scene = new Scene().add(...layers.map((layer) => layer.object));
  let current: {
    avatarLayer: SceneLayer;
    aspectRatio: number;
    sunDirection: Vector;
    terrain: Terrain;
  } | null = null;
  let wasContextLost = false;
  canvas.addEventListener('webglcontextlost', () => {
    wasContextLost = true;
  });

  return {
    canvas,
    imagery,
    setStoryboard(storyboard, flyover, avatarLayer) {
      const atmosphere = getAtmosphere(storyboard.map, storyboard.routes.origin);
      setAtmosphereUniforms(atmosphereUniforms, atmosphere);
      // Shows only where the map ends, near the poles.
      renderer.setClearColor(new Color(...atmosphere.horizonColor));
      imagery.setSource(storyboard.map.imagery);
      routeLayer.setRoutes(storyboard, flyover.lines);
      current?.avatarLayer.object.removeFromParent();
      current?.avatarLayer.dispose();
      scene.add(avatarLayer.object);
      current = {
        avatarLayer,
        aspectRatio: ASPECT_RATIOS[storyboard.camera.aspect],
        sunDirection: atmosphere.sunDirection,
        terrain: flyover.terrain,
      };
    },
    drawScene({ frame, size, patches }) {
      if (!current) throw new Error('drawScene was called before setStoryboard');
      if (canvas.width !== size.widthPx || canvas.height !== size.heightPx)
        renderer.setSize(size.widthPx, size.heightPx, false);
      poseCamera(camera, frame.pose, current.aspectRatio);
      const view = {
        renderer,
        camera,
        size,
        patches,
        sunDirection: current.sunDirection,
        terrain: current.terrain,
      };
      for (const layer of [...layers, current.avatarLayer]) layer.update(frame, view);
      renderer.render(scene, camera);
      renderer.getContext().flush();
    },
    isContextLost: () => wasContextLost || renderer.getContext().isContextLost(),
    dispose() {
      for (const layer of layers) layer.dispose();
      current?.avatarLayer.dispose();
      imagery.dispose();
      renderer.dispose();
      if (!renderer.getContext().isContextLost()) renderer.forceContextLoss();
    },
  };
}
