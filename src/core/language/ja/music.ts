import type { Translation } from '../Catalogue';
import type { music as english } from '../en/music';

export const music: Translation<typeof english> = {
  'music.soundtrack': 'BGM',
  'music.none': '音楽なし',
  'music.own': '自分の曲',
  'music.track.stride': 'アップテンポ',
  'music.track.summit': 'シネマ',
  'music.track.drift': 'おだやか',
  'music.track.pulse': 'エレクトロ',
  'music.track.hint': '動画の長さに合わせて終わります。どこにでも自由に投稿できます。',
  'music.volume': '音量',
  'music.volume.value': '{percent}%',
  'music.start': '開始位置',
  'music.change': '変更',
  'music.song.details': '{duration} · {tempo} bpm',
  'music.analyzing': 'ビートを解析中…',
  'music.failure.unreadable': '曲を読み込めません',
  'music.failure.unreadable.hint':
    'MP3、M4A、WAVファイルを選んでください。Appleロスレスやストリーミングアプリの曲は開けません。',
  'music.failure.silent': 'この曲には音がありません',
  'music.failure.silent.hint': '別のファイルを選んでください。',
  'music.failure.tooLarge': '曲のサイズが大きすぎます',
  'music.failure.tooLarge.hint': '{maxMegabytes} MB以下のファイルを選んでください。',
  'music.failure.tooLong': '曲が長すぎます',
  'music.failure.tooLong.hint': '{maxMinutes}分以内の曲を選んでください。',
  'music.failure.tooShort': '曲が短すぎます',
  'music.failure.tooShort.hint': '{minSeconds}秒以上の曲を選んでください。',
  'music.failure.engineLost': '曲を追加できませんでした',
  'music.failure.engineLost.hint': '他のアプリを閉じて再試行してください。',
};
