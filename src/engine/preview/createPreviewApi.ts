import type { VideoS } from '../../core/basics/units';
import type { PreviewApi, PreviewStatus } from '../../protocol/PreviewApi';
import type { RenderFailure } from '../../protocol/StoryboardApi';
import { createPreviewAudio } from '../audio/createPreviewAudio';
import type { Content, EngineContext } from '../EngineContext';
import { createPlaybackClock } from './createPlaybackClock';
import { createPreviewPainter, type PreviewPainter } from './createPreviewPainter';
import { createResolutionController } from './createResolutionController';

/** The picture is redrawn at full resolution once nothing has changed for this long. */
const SETTLE_DELAY_MS = 160;
const TIME_EVENT_INTERVAL_S = 0.1;
/** Play starts again from the beginning when it is pressed this close to the end. */
const RESTART_MARGIN_S = 0.05;

const waitForAnimationFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<unknown> {
  return new Promise((resolve) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', resolve);
  });
}

export function createPreviewApi(context: EngineContext): PreviewApi {
  const canvas = document.createElement('canvas');
  const clock = createPlaybackClock();
  const audio = createPreviewAudio();
  const resolution = createResolutionController();
  let painter: PreviewPainter | null = null;
  let content: Content | null = null;
  /** Aborted when the picture on screen, or the one being drawn, is out of date. */
  let pictureController = new AbortController();
  let isLoopRunning = false;
  let lastState: PreviewStatus['state'] | null = null;
  let lastReportedS: VideoS = 0;

  function reportStatus(status: PreviewStatus) {
    if (status.state !== lastState || status.state === 'failed') context.emitEvent('previewStatus', status);
    lastState = status.state;
  }

  function reportTime() {
    lastReportedS = clock.getVideoS();
    context.emitEvent('previewTime', { videoS: lastReportedS, isPlaying: clock.isPlaying() });
  }

  function handleFailure(failure: RenderFailure) {
    if (failure.kind === 'contextLost') {
      painter?.dispose();
      painter = null;
      pictureController.abort();
      return;
    }
    if (clock.isPlaying()) pauseAt(clock.getVideoS());
    reportStatus({ state: 'failed', failure });
  }

  function advancePlayback(durationS: VideoS) {
    if (clock.getVideoS() >= durationS) pauseAt(durationS);
    else if (Math.abs(clock.getVideoS() - lastReportedS) >= TIME_EVENT_INTERVAL_S) reportTime();
    pictureController.abort();
  }

  async function drawPicture(drawnContent: Content, signal: AbortSignal): Promise<void> {
    painter ??= createPreviewPainter(context.tiles, document.body.appendChild(canvas));
    const startMs = performance.now();
    const draft = await painter.drawDraft(drawnContent, clock.getVideoS, resolution.getScale());
    if (draft.ok) reportStatus({ state: 'refining' });
    await waitForAnimationFrame();
    if (!draft.ok) return handleFailure(draft.failure);
    resolution.recordFrameTime(performance.now() - startMs);

    if (clock.isPlaying()) advancePlayback(drawnContent.storyboard.timeline.durationS);
    if (!signal.aborted) await waitForDelay(SETTLE_DELAY_MS, signal);
    if (signal.aborted) return;
    const sharp = await painter.drawSharp(clock.getVideoS(), signal);
    if (!sharp.ok) handleFailure(sharp.failure);
    else if (!signal.aborted) reportStatus({ state: 'sharp' });
  }

  async function runDrawLoop() {
    isLoopRunning = true;
    try {
      while (content && pictureController.signal.aborted) {
        pictureController = new AbortController();
        await drawPicture(content, pictureController.signal);
      }
    } catch (error) {
      // Most likely the system refused a new GL context. The next request starts afresh.
      console.error(error);
      painter?.dispose();
      painter = null;
      reportStatus({ state: 'failed', failure: { kind: 'contextLost' } });
    } finally {
      isLoopRunning = false;
    }
  }

  function requestPicture() {
    pictureController.abort();
    if (!isLoopRunning) void runDrawLoop();
  }

  function setPlayback(videoS: VideoS, isPlaying: boolean) {
    clock.setTime(videoS, isPlaying);
    if (isPlaying && content) audio.play(content, clock.getVideoS);
    else audio.stop();
    requestPicture();
  }

  function pauseAt(videoS: VideoS) {
    setPlayback(videoS, false);
    reportTime();
  }

  window.addEventListener('resize', requestPicture);
  // A 2D canvas is blank after the GPU process has restarted.
  canvas.addEventListener('contextrestored', requestPicture);

  return {
    loadPreview({ storyboard, videoS = clock.getVideoS() }) {
      if (!content) reportStatus({ state: 'loading' });
      content = context.resolveContent(storyboard);
      setPlayback(Math.min(videoS, storyboard.timeline.durationS), clock.isPlaying());
    },
    seekPreview: (videoS) => setPlayback(videoS, clock.isPlaying()),
    playPreview() {
      const isAtEnd =
        content !== null && clock.getVideoS() >= content.storyboard.timeline.durationS - RESTART_MARGIN_S;
      setPlayback(isAtEnd ? 0 : clock.getVideoS(), true);
    },
    pausePreview() {
      if (clock.isPlaying()) pauseAt(clock.getVideoS());
    },
  };
}
