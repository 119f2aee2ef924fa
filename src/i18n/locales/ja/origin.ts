import type { Translation } from '../../translation';
import type { en } from '../en';

export const origin: Translation<typeof en.origin> = {
  welcome: {
    title: 'いちばん暗い夜空へ',
    message: '現在地をもとに、行ける範囲で最も暗い場所を探し、2週間先までの夜を採点します。',
    privacy: '現在地はこの端末の外に出ません。予報はエリア単位で取得します。',
    offline: '月、暗夜、光害の情報は圏外でも使えます。',
    noAccount: 'アカウント不要。広告もトラッキングもありません。',
    chooseTown: '市町村から選ぶ',
  },
  title: '出発地',
  useLocation: '現在地を使う',
  locating: '現在地を取得中…',
  denied: 'Dusklineの位置情報がオフです。出発地にする市町村を検索してください。',
  unavailable:
    '現在地を取得できませんでした。位置情報がオンになっているか確認するか、市町村を検索してください。',
  hint: '「今夜」には、この直線距離の範囲内で特に暗い場所が表示されます。',
};
