import type { Translation } from '../../translation';
import type { en } from '../en';

export const devices: Translation<typeof en.devices> = {
  noBestHours: '見頃なし',
  weatherCredit: '気象：Open-Meteo',
  forecastOverHours: '{{hours}}時間以上前の予報',
  forecastOverDays_one: '{{count}}日以上前の予報',
  forecastOverDays_other: '{{count}}日以上前の予報',
  widget: {
    name: 'いちばんの星空',
    description: '保存した場所の中で、今夜いちばんの星空を表示します。',
    emptyTitle: '場所が未保存',
    emptyMessage: '場所を保存すると表示されます。',
    expiredTitle: 'スコアが期限切れ',
    expiredMessage: 'Dusklineを開くと更新されます。',
  },
  watch: {
    complicationName: '今夜のスコア',
    complicationDescription: 'ホームの夜空を表示します。',
    pagerLabel: '日付',
    waitingTitle: 'スコアなし',
    waitingMessage: 'iPhoneでDusklineを開いてください。',
    emptyTitle: 'ホーム未設定',
    emptyMessage: 'iPhoneのDusklineで選んでください。',
    expiredTitle: 'スコアが期限切れ',
    expiredMessage: 'iPhoneでDusklineを開くと更新されます。',
  },
  headset: {
    title: '公園の星空',
    park: '公園',
    night: '日付',
    time: '現地時刻',
    enterSky: '星空の下へ',
    leaveSky: '星空から戻る',
    faintestStars: '{{magnitude}}等までの星',
    disclaimer: '快晴の空を計算で再現しています。光害は推定値で、月は拡大表示です。',
    failureTitle: '星空を表示できません',
    failureMessage: 'Dusklineを終了して、開き直してください。',
  },
};
