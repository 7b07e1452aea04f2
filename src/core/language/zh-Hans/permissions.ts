import type { Translation } from '../Catalogue';
import type { permissions as english } from '../en/permissions';

export const permissions: Translation<typeof english> = {
  'permission.readHealth':
    'Flyover 会读取你的运动记录及其路线和心率，用于生成视频。这些数据只保存在你的手机上。',
  'permission.writeHealth': 'Flyover 绝不会添加或更改你的健康数据。',
  'permission.addToGallery': 'Flyover 会将你制作的视频和图片保存到照片图库。',
  'permission.readPhotos': 'Flyover 只会使用你为视频选择的照片。',
};
