import type { Translation } from '../Catalogue';
import type { music as english } from '../en/music';

export const music: Translation<typeof english> = {
  'music.soundtrack': '배경 음악',
  'music.none': '음악 없음',
  'music.own': '내 음악',
  'music.track.stride': '신나는',
  'music.track.summit': '웅장한',
  'music.track.drift': '잔잔한',
  'music.track.pulse': '일렉트로닉',
  'music.track.hint': '영상 길이에 맞춰 함께 끝나요. 어디에나 자유롭게 올릴 수 있어요.',
  'music.volume': '음량',
  'music.volume.value': '{percent}%',
  'music.start': '시작 지점',
  'music.change': '변경',
  'music.song.details': '{duration} · {tempo} bpm',
  'music.analyzing': '비트를 찾는 중…',
  'music.failure.unreadable': '음악을 읽을 수 없어요',
  'music.failure.unreadable.hint':
    'MP3, M4A, WAV 파일을 선택하세요. Apple 무손실 파일과 스트리밍 앱의 음악은 열 수 없어요.',
  'music.failure.silent': '소리가 없는 음악이에요',
  'music.failure.silent.hint': '다른 파일을 선택하세요.',
  'music.failure.tooLarge': '음악 파일이 너무 커요',
  'music.failure.tooLarge.hint': '{maxMegabytes} MB 이하의 파일을 선택하세요.',
  'music.failure.tooLong': '음악이 너무 길어요',
  'music.failure.tooLong.hint': '{maxMinutes}분 이하의 음악을 선택하세요.',
  'music.failure.tooShort': '음악이 너무 짧아요',
  'music.failure.tooShort.hint': '{minSeconds}초 이상의 음악을 선택하세요.',
  'music.failure.engineLost': '음악을 추가할 수 없어요',
  'music.failure.engineLost.hint': '다른 앱을 닫고 다시 시도하세요.',
};
