import { expect, test } from 'vitest';
import { listEncoderConfigs } from './listEncoderConfigs';

const listSizes = (format) => [
  ...new Set(listEncoderConfigs(format).map(({ width, height }) => `${width}x${height}`)),
];

test.each([
  { shortSidePx: 720, fps: 30, codec: 'avc1.64001f', bitrate: 6e6 },
  { shortSidePx: 720, fps: 60, codec: 'avc1.640020', bitrate: 8e6 },
  { shortSidePx: 1080, fps: 30, codec: 'avc1.640028', bitrate: 12e6 },
  { shortSidePx: 1080, fps: 60, codec: 'avc1.64002a', bitrate: 16e6 },
])(
  '$shortSidePx px at $fps fps starts with $codec at $bitrate bit/s',
  ({ shortSidePx, fps, codec, bitrate }) => {
    expect(listEncoderConfigs({ aspect: '9:16', shortSidePx, fps })[0]).toMatchObject({ codec, bitrate });
  },
);

test('the profile falls back from High to Main to Baseline', () => {
  const configs = listEncoderConfigs({ aspect: '9:16', shortSidePx: 720, fps: 30 });
  expect(configs.map(({ codec }) => codec)).toEqual(['avc1.64001f', 'avc1.4d001f', 'avc1.42e01f']);
});

test('the size falls back to whole macroblocks, and then to 720p', () => {
  expect(listSizes({ aspect: '4:5', shortSidePx: 1080, fps: 30 })).toEqual([
    '1080x1350',
    '1088x1344',
    '720x900',
    '720x896',
  ]);
});
