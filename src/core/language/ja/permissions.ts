import type { Translation } from '../Catalogue';
import type { permissions as english } from '../en/permissions';

export const permissions: Translation<typeof english> = {
  'permission.readHealth':
    'Flyoverは動画を作るために、ワークアウトとそのルート、心拍数を読み取ります。データは端末の外に出ません。',
  'permission.writeHealth': 'Flyoverが健康データを追加・変更することはありません。',
  'permission.addToGallery': 'Flyoverは、作成した動画と画像を写真ライブラリに保存します。',
  'permission.readPhotos': 'Flyoverは、動画用に選んだ写真だけを使います。',
};
