import type { Translation } from '../../translation';
import type { en } from '../en';

export const field: Translation<typeof en.field> = {
  exit: '観望モードを終了',
  whereToLook: '星を探す',
  addNote: 'メモを追加',
  countdown: { darknessStart: '暗夜まで', darknessEnd: '暗夜の残り時間', sunrise: '日の出まで' },
  countdownTime: { darknessStart: '{{time}}から', darknessEnd: '{{time}}まで', sunrise: '日の出 {{time}}' },
  countdownSpoken: {
    darknessStart: '暗夜まであと{{duration}}、{{time}}からです',
    darknessEnd: '暗夜は残り{{duration}}、{{time}}までです',
    sunrise: '日の出まであと{{duration}}、時刻は{{time}}です',
  },
  darknessBegun: '暗夜になりました。',
  darknessEnded: '暗夜は{{time}}に終わりました。',
  continuousDarkness: '一日中暗夜',
  darkestAt: '最も暗いのは{{time}}ごろ',
  event: { coreUp: '天の川の中心が昇る', coreDown: '天の川の中心が低くなる' },
  brightness: {
    title: '画面の明るさ',
    explanation:
      '観望モードでは、画面をこの明るさまで下げて点灯したままにします。終了すると元の明るさに戻ります。',
    adaptive: '「明るさの自動調節」がオンの場合、ここで明るさを選ぶまでは端末が自動で調節します。',
    failed: '画面の明るさや常時点灯を設定できませんでした。端末のディスプレイ設定をお使いください。',
  },
};
