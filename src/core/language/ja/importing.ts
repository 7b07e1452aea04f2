import type { Translation } from '../Catalogue';
import type { importing as english } from '../en/importing';

export const importing: Translation<typeof english> = {
  'import.title': '記録を読み込む',
  'import.defaultTitle': '{date}の{sport}',
  'import.unnamedWorkout': 'アクティビティ',

  'import.source.health': 'ヘルスケアデータ',
  'import.source.health.hint': '{source}にある記録',
  'import.source.watch': 'ウォッチのアプリ',
  'import.source.watch.hint': 'ウォッチが{source}に保存した記録',
  'import.source.file': 'ファイル',
  'import.source.file.hint': 'GPX、TCX、FIT（圧縮ファイルも可）',
  'import.source.sync': 'アカウント連携',
  'import.source.sync.hint': '{source}アカウントの記録',
  'import.source.sample': 'サンプル',
  'import.source.sample.hint': 'スイスアルプスのトレイルラン',
  'import.staysOnPhone': '記録はこの端末だけに保存されます。',

  'import.progress': '記録を読み込み中',
  'import.progress.several': 'ファイルを読み込み中（{number}/{total}）',
  'import.summary': '{total}件中{imported}件を読み込みました',
  'import.backToList': '一覧に戻る',
  'import.cutShort': '記録が途中で切れています',
  'import.cutShort.hint': 'デバイスに保存された部分までを動画にします。',

  'import.list.loading': '記録を検索中',
  'import.list.more': '以前の記録を表示',
  'import.list.empty': '屋外の記録がありません',
  'import.list.empty.health':
    '記録がある場合は、{source}でワークアウトとルートの読み取りを許可してください。',
  'import.list.empty.watch':
    'ウォッチのアプリで{source}との共有をオンにし、そこでワークアウトとルートの読み取りを許可してください。',
  'import.list.empty.sync':
    '先にデバイスを{source}アプリと同期してください。他のアプリの記録は表示されません。',
  'import.list.pickFile': 'ファイルから選ぶ',

  'import.sync.intro': 'ログインすると最近の記録を表示します。このアプリは読み取りのみ行います。',
  'import.sync.connect': '{source}でログイン',
  'import.sync.disconnect': '連携を解除',
  'import.sync.connected': '連携済み',
  'import.sync.notConnected': '未連携',

  'import.settings.title': '読み込み元',
  'import.settings.health.hint': '読み取りを許可する項目を選択',

  'import.failure.unreadable': 'ファイルを読み込めません',
  'import.failure.unreadable.hint':
    '破損しているか、GPX、TCX、FIT形式ではありません。もう一度書き出してください。',
  'import.failure.noRoute': 'この記録にはルートがありません',
  'import.failure.noRoute.hint': '屋外でGPSを使って記録したものを選んでください。',
  'import.failure.noRoute.health': 'GPSで記録した場合は、{source}でルートの読み取りを許可してください。',
  'import.failure.noRoute.watch':
    '{source}からルートが渡されませんでした。そのアプリで記録をGPXまたはFITファイルに書き出し、このアプリに共有してください。',
  'import.failure.tooLarge': 'ファイルが大きすぎます',
  'import.failure.tooLarge.hint': '上限は展開後{maxMegabytes} MBです。記録を1件だけ書き出してください。',
  'import.failure.tooManyPoints': '記録が長すぎます',
  'import.failure.tooManyPoints.hint': '上限は{maxPoints}ポイントです。短い区間を書き出してください。',
  'import.failure.severalWorkouts': '複数の記録が入っています',
  'import.failure.severalWorkouts.hint': '展開してから、使うファイルを選んでください。',
  'import.failure.healthUnavailable': '{source}を利用できません',
  'import.failure.healthUnavailable.hint': 'インストールか更新をするか、ファイルから読み込んでください。',
  'import.failure.healthDenied': 'アクセスの許可が必要です',
  'import.failure.healthDenied.hint':
    'ルートとデータを描くため、{source}からワークアウト、ルート、心拍数を読み取ります。これらはこの端末だけに保存されます。',
  'import.failure.routeDenied': 'ルートが共有されませんでした',
  'import.failure.routeDenied.hint': 'もう一度記録をタップし、{source}の確認画面でルートを許可してください。',
  'import.failure.offline': '同期には接続が必要です',
  'import.failure.offline.hint': '{source}に接続できません。インターネット接続を確認してください。',
  'import.failure.syncUnavailable': 'このバージョンでは連携できません',
  'import.failure.syncUnavailable.hint': '{source}アプリから記録をFITファイルで共有してください。',
  'import.failure.signedOut': 'ログインの期限が切れました',
  'import.failure.signedOut.hint': 'もう一度{source}でログインしてください。',
  'import.failure.signInDenied': 'アクセスが許可されませんでした',
  'import.failure.signInDenied.hint': 'もう一度ログインし、記録の読み取りを許可してください。',
  'import.failure.tooManySignIns': 'ログイン数が上限に達しました',
  'import.failure.tooManySignIns.hint':
    '{source}アプリの承認済みアプリからこのアプリを削除し、もう一度ログインしてください。',
  'import.failure.rateLimited': '{source}が混み合っています',
  'import.failure.rateLimited.hint': '数分後に再試行するか、記録をFITファイルで共有してください。',
  'import.failure.sourceFailed': '{source}が応答しません',
  'import.failure.sourceFailed.hint': 'しばらくしてから再試行してください。',
};
