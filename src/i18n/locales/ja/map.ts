import type { Translation } from '../../translation';
import type { en } from '../en';

export const map: Translation<typeof en.map> = {
  previousNight: '前の夜',
  nextNight: '次の夜',
  zoomIn: '拡大',
  zoomOut: '縮小',
  locate: '現在地を表示',
  myLocation: '現在地',
  origin: '出発地：{{place}}',
  locationDenied: 'Dusklineの位置情報がオフです。',
  locationUnavailable: '現在地を取得できませんでした。位置情報がオンになっているか確認してください。',
  cluster_one: '{{count}}か所。最高は{{name}}、{{score}}',
  cluster_other: '{{count}}か所。最高は{{name}}、{{score}}',
  note: {
    unavailable: '簡易地図（道路なし）',
    offline: 'オフライン · 簡易地図',
    loading: '詳細地図を読み込み中…',
    timedOut: '詳細地図の読み込み失敗 · 簡易地図',
    wideView: '拡大すると予報を取得',
  },
  legend: { dark: '暗い', bright: '明るい · 推定', open: 'この地図について' },
  about: {
    scores: 'マーカー',
    scoresText:
      'マーカーは、選んだ夜のその場所のスコアです。小さな数字付きのマーカーは複数の場所をまとめたもので、その中の最高スコアを示します。',
    forecastText: '予報を取得していない場所では、平年の雲量で計算します。',
    scoreRange: '{{min}}〜{{max}}',
    glow: '光害',
    glowText: '衛星がとらえた夜間光からの推定です。色のない陸地では、ほぼ自然のままの夜空が見られます。',
    spots: 'マイスポット',
    spotsText: '地図上を長押しすると、その地点のスコアを確認して保存できます。',
    credit: '輪郭：Natural Earth · 市町村：GeoNames',
  },
  list: {
    open: '表示範囲の場所を一覧で見る',
    title: '表示範囲の場所',
    count_one: '{{count}}か所（スコア順） · {{night}}',
    count_other: '{{count}}か所（スコア順） · {{night}}',
    showMore: 'さらに表示',
    emptyTitle: '表示範囲に場所がありません',
    empty: '地図を縮小するか、公園や市町村を検索して移動してください。',
  },
  spot: { name: 'この地点', fromTown: '{{town}}の{{offset}}', save: 'この地点を保存' },
};
