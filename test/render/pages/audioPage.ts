import { fromBase64 } from '@exodus/bytes/base64.js';
import { createLoudnessMeter } from '../../../src/core/music/loudness';
import { toSampleCount } from '../../../src/core/music/StereoSamples';
import { createMusicApi } from '../../../src/engine/audio/createMusicApi';
import { createPreviewAudio } from '../../../src/engine/audio/createPreviewAudio';
import { openSoundtrack } from '../../../src/engine/audio/openSoundtrack';

const LEVEL_BLOCK_SAMPLES = toSampleCount(0.4);

let songBlob;
let analyser;
let clockStartMs = 0;
const assets = { getBlob: () => songBlob };
const getContent = (soundtrack) => ({ storyboard: { soundtrack }, assets });
const getVideoS = () => (performance.now() - clockStartMs) / 1000;
const previewAudio = createPreviewAudio();

// Whatever the preview sends to the speakers also reaches `analyser`.
AudioBufferSourceNode.prototype.connect = function (destination) {
  if (this.context instanceof AudioContext) {
    analyser ??= new AnalyserNode(this.context, { fftSize: 32 });
    AudioNode.prototype.connect.call(this, analyser);
  }
  return AudioNode.prototype.connect.call(this, destination);
};

window.audio = {
  loadSong(base64) {
    songBlob = new Blob([fromBase64(base64)]);
  },
  analyzeSong: () => createMusicApi({ getAssets: () => assets }).analyzeSong('user:song'),
  async readLeftChannel(soundtrack, startS, durationS) {
    const samples = await (
      await openSoundtrack(getContent(soundtrack))
    ).readSamples(toSampleCount(startS), toSampleCount(durationS));
    return [...samples.subarray(0, samples.length / 2)];
  },
  async measureLevels(soundtrack) {
    const reader = await openSoundtrack(getContent(soundtrack));
    const measureLoudness = createLoudnessMeter();
    const levelsLufs = [];
    for (let offset = 0; offset < toSampleCount(soundtrack.durationS); offset += LEVEL_BLOCK_SAMPLES) {
      const samples = await reader.readSamples(offset, LEVEL_BLOCK_SAMPLES);
      levelsLufs.push(
        measureLoudness({
          left: samples.subarray(0, LEVEL_BLOCK_SAMPLES),
          right: samples.subarray(LEVEL_BLOCK_SAMPLES),
        }),
      );
    }
    return levelsLufs;
  },
  setVideoTime(videoS) {
    clockStartMs = performance.now() - 1000 * videoS;
  },
  playPreview: (soundtrack) => previewAudio.play(getContent(soundtrack), getVideoS),
  stopPreview: () => previewAudio.stop(),
  readOutput() {
    const samples = new Float32Array(32);
    analyser?.getFloatTimeDomainData(samples);
    return { sample: samples[31], videoS: getVideoS(), state: analyser?.context.state };
  },
};
