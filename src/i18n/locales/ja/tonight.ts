import type { Translation } from '../../translation';
import type { en } from '../en';

export const tonight: Translation<typeof en.tonight> = {
  dialLabel: '日付',
  dialHint: '上下にスワイプすると、2週間先までの夜を切り替えられます',
  changeOrigin: '{{place}}から{{radius}}以内。変更',
  darkestWithin: '{{radius}}以内で最も暗い空',
  nothingWithin: '{{radius}}以内に公園なし',
  nextGoodNight: '次の好条件：{{date}}',
  alsoInReach: 'ほかの候補',
  showMore: 'さらに表示',
  thisWeekend: '今週末',
  darkLand: {
    offset: '{{direction}}へ{{distance}}',
    title: '最寄りの暗いエリア',
    here: 'ここは暗いエリアです',
    note: '衛星データからの推定です。立ち入りの可否は未確認です。',
    noDarkness: '街明かりはありませんが、この夜は暗夜になりません。',
    limitedBy: 'ここの空は十分に暗いです。{{limit}}。',
    unlimited: 'ここの空は十分に暗く、この夜のスコアは{{total}}点です。',
  },
};
