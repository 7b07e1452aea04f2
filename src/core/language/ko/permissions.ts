import type { Translation } from '../Catalogue';
import type { permissions as english } from '../en/permissions';

export const permissions: Translation<typeof english> = {
  'permission.readHealth':
    'Flyover는 영상을 만들기 위해 운동 기록과 경로, 심박수를 읽습니다. 데이터는 휴대폰에만 저장됩니다.',
  'permission.writeHealth': 'Flyover는 건강 데이터를 추가하거나 변경하지 않습니다.',
  'permission.addToGallery': 'Flyover는 만든 영상과 이미지를 사진 보관함에 저장합니다.',
  'permission.readPhotos': 'Flyover는 영상에 넣기 위해 선택한 사진만 사용합니다.',
};
