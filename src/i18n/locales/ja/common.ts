import type { Translation } from '../../translation';
import type { en } from '../en';

export const common: Translation<typeof en.common> = {
  appName: 'Duskline',
  back: '戻る',
  cancel: 'キャンセル',
  clear: '消去',
  close: '閉じる',
  delete: '削除',
  loading: '読み込み中',
  openSystemSettings: '端末の設定を開く',
  retry: '再試行',
  save: '保存',
  settings: '設定',
  nightVisionOn: 'ナイトビジョンをオンにする',
  nightVisionOff: 'ナイトビジョンをオフにする',
  actionFailed:
    '操作を完了できませんでした。変更はされていません。端末の空き容量を確認して、もう一度お試しください。',
  nearTown: '{{town}}付近',
  radius: '検索範囲',
  tabs: { tonight: '今夜', browse: '探す', map: '地図', saved: '保存済み', journal: '日誌' },
  placeKind: {
    nationalPark: '国立公園',
    protectedArea: '保護地域',
    darkSite: '星空の名所',
    town: '市町村',
    userSpot: 'マイスポット',
    point: '地点',
  },
  search: {
    shortLabel: '検索',
    label: '公園や市町村を検索',
    noResultsTitle: '見つかりません',
    noResults:
      '「{{query}}」に一致する公園や市町村はありません。表記を確認するか、近くの大きな町で検索してください。',
    resultCount_one: '検索結果{{count}}件',
    resultCount_other: '検索結果{{count}}件',
  },
  placeNotFound: {
    title: '場所が見つかりません',
    message: 'この場所は削除されたか、このバージョンのDusklineには収録されていません。',
  },
  crash: {
    title: '問題が発生しました',
    message: '保存した場所と日誌は、この端末に残っています。',
    newerData:
      'データは新しいバージョンのDusklineで保存されています。開くにはアプリをアップデートしてください。',
    restart: '再起動',
  },
};
