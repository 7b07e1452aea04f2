import type { Translation } from '../Catalogue';
import type { importing as english } from '../en/importing';

export const importing: Translation<typeof english> = {
  'import.title': '운동 가져오기',
  'import.defaultTitle': '{date} {sport}',
  'import.unnamedWorkout': '운동',

  'import.source.health': '건강 앱',
  'import.source.health.hint': '{source}에 있는 운동',
  'import.source.watch': '워치 건강 앱',
  'import.source.watch.hint': '워치가 {source}에 저장한 운동',
  'import.source.file': '파일',
  'import.source.file.hint': 'GPX, TCX, FIT (압축 파일 포함)',
  'import.source.sync': '계정 동기화',
  'import.source.sync.hint': '{source} 계정에 있는 운동',
  'import.source.sample': '샘플',
  'import.source.sample.hint': '스위스 알프스 트레일 러닝',
  'import.staysOnPhone': '운동 기록은 이 휴대폰에만 저장돼요.',

  'import.progress': '운동 기록을 읽는 중',
  'import.progress.several': '파일을 읽는 중 ({number}/{total})',
  'import.summary': '{total}개 중 {imported}개를 가져왔어요',
  'import.backToList': '목록으로 돌아가기',
  'import.cutShort': '기록이 중간에 끊겼어요',
  'import.cutShort.hint': '기기에 저장된 부분까지만 영상에 나와요.',

  'import.list.loading': '운동을 찾는 중',
  'import.list.more': '이전 운동 더 보기',
  'import.list.empty': '야외 운동이 없어요',
  'import.list.empty.health': '기록이 있다면 {source}에서 이 앱의 운동 및 경로 읽기를 허용하세요.',
  'import.list.empty.watch':
    '워치 앱에서 {source} 공유를 켠 다음, 그곳에서 이 앱의 운동 및 경로 읽기를 허용하세요.',
  'import.list.empty.sync': '먼저 기기를 {source} 앱과 동기화하세요. 다른 앱의 운동은 표시되지 않아요.',
  'import.list.pickFile': '파일에서 가져오기',

  'import.sync.intro': '로그인하면 최근 운동을 볼 수 있어요. 이 앱은 읽기만 해요.',
  'import.sync.connect': '{source} 계정으로 로그인',
  'import.sync.disconnect': '연결 해제',
  'import.sync.connected': '연결됨',
  'import.sync.notConnected': '연결 안 됨',

  'import.settings.title': '가져올 곳',
  'import.settings.health.hint': '이 앱이 읽을 수 있는 항목 선택',

  'import.failure.unreadable': '파일을 읽을 수 없어요',
  'import.failure.unreadable.hint':
    '파일이 손상됐거나 GPX, TCX, FIT 형식이 아니에요. 운동을 다시 내보내세요.',
  'import.failure.noRoute': '경로가 없는 운동이에요',
  'import.failure.noRoute.hint': '야외에서 GPS로 기록한 운동을 선택하세요.',
  'import.failure.noRoute.health': 'GPS로 기록했다면 {source}에서 이 앱의 경로 읽기를 허용하세요.',
  'import.failure.noRoute.watch':
    '{source}에서 경로를 전달하지 않았어요. 그 앱에서 운동을 GPX 또는 FIT 파일로 내보낸 뒤 이 앱으로 공유하세요.',
  'import.failure.tooLarge': '파일이 너무 커요',
  'import.failure.tooLarge.hint':
    '압축을 푼 크기로 {maxMegabytes} MB까지 가능해요. 운동을 하나만 내보내세요.',
  'import.failure.tooManyPoints': '기록이 너무 길어요',
  'import.failure.tooManyPoints.hint': '최대 {maxPoints}개 지점까지 가능해요. 더 짧은 구간을 내보내세요.',
  'import.failure.severalWorkouts': '압축 파일에 운동이 여러 개 있어요',
  'import.failure.severalWorkouts.hint': '압축을 푼 뒤 원하는 파일을 선택하세요.',
  'import.failure.healthUnavailable': '{source} 앱을 사용할 수 없어요',
  'import.failure.healthUnavailable.hint': '설치 또는 업데이트하거나, 운동을 파일로 가져오세요.',
  'import.failure.healthDenied': '운동 기록 접근을 허용하세요',
  'import.failure.healthDenied.hint':
    '경로와 기록을 그리기 위해 {source}에서 운동, 경로, 심박수를 읽어요. 데이터는 이 휴대폰에만 저장돼요.',
  'import.failure.routeDenied': '경로가 공유되지 않았어요',
  'import.failure.routeDenied.hint': '운동을 다시 누르고 {source}에서 물어보면 경로를 허용하세요.',
  'import.failure.offline': '동기화하려면 연결하세요',
  'import.failure.offline.hint': '{source}에 연결할 수 없어요. 인터넷 연결을 확인하세요.',
  'import.failure.syncUnavailable': '이 버전은 계정 동기화를 지원하지 않아요',
  'import.failure.syncUnavailable.hint': '{source} 앱에서 운동을 FIT 파일로 공유하세요.',
  'import.failure.signedOut': '로그인이 만료됐어요',
  'import.failure.signedOut.hint': '{source} 계정으로 다시 로그인하세요.',
  'import.failure.signInDenied': '접근이 허용되지 않았어요',
  'import.failure.signInDenied.hint': '다시 로그인해서 이 앱의 운동 읽기를 허용하세요.',
  'import.failure.tooManySignIns': '로그인 횟수가 너무 많아요',
  'import.failure.tooManySignIns.hint':
    '{source} 앱의 승인된 앱 목록에서 이 앱을 삭제한 뒤 다시 로그인하세요.',
  'import.failure.rateLimited': '{source}에 요청이 많아요',
  'import.failure.rateLimited.hint': '몇 분 뒤에 다시 시도하거나 운동을 FIT 파일로 공유하세요.',
  'import.failure.sourceFailed': '{source}에서 응답이 없어요',
  'import.failure.sourceFailed.hint': '잠시 후 다시 시도하세요.',
};
