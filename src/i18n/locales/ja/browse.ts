import type { Translation } from '../../translation';
import type { en } from '../en';

export const browse: Translation<typeof en.browse> = {
  title: '探す',
  overline: '公園と星空の名所 {{places}}か所',
  search: '公園、市町村、国を検索',
  countries: '国と地域',
  nearYou: '周辺',
  allCountries: 'すべての国と地域',
  placeCount_one: '{{count}}か所',
  placeCount_other: '{{count}}か所',
  parkCount_one: '公園と星空の名所 {{count}}か所',
  parkCount_other: '公園と星空の名所 {{count}}か所',
  certifiedCount_one: '星空の認定地 {{count}}か所',
  certifiedCount_other: '星空の認定地 {{count}}か所',
  townsOnly: '市町村のみ',
  sortBy: '並べ替え',
  sort: { tonight: '今夜', week: '今週', nearest: '近い順' },
  certified: '認定地',
  sortAgain: 'スコア更新 · 並べ直す',
  noOrigin: {
    title: 'どこから近い順にしますか？',
    message: '現在地を使うか市町村を選ぶと、そこから近い順に並びます。',
    action: '出発地を選択',
  },
  noCertified: {
    title: '認定地がありません',
    message:
      'この国の星空の認定地は、Dusklineには収録されていません。ほかの公園でも、同じくらい暗い空に出会えることがあります。',
    action: 'すべての場所を表示',
  },
  noParks: {
    title: '収録された公園がありません',
    message: '市町村を検索するか、地図を長押しすると、好きな地点のスコアを確認できます。',
    action: '地図を開く',
  },
};
