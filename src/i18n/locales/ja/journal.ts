import type { Translation } from '../../translation';
import type { en } from '../en';

export const journal: Translation<typeof en.journal> = {
  title: '日誌',
  privateOverline: 'この端末だけに保存',
  countOverline_one: '{{formattedCount}}件の記録',
  countOverline_other: '{{formattedCount}}件の記録',
  add: '追加',
  addEntry: '記録を追加',
  empty: {
    title: '星空の思い出を残す',
    message: '見たものをメモと写真で残せます。\n端末の外には送信されません。',
    importBackup: 'バックアップを読み込む',
  },
  search: {
    label: '記録を検索',
    noResults: '「{{query}}」に一致する記録はありません。語句を減らすか、場所や年でお試しください。',
  },
  draft: {
    unfinished: '書きかけの下書き',
    resume: '続きを書く',
    kept: '下書きとして保存済み',
    failed:
      '下書きを保存できません。入力した内容は残っています。端末の容量を空けて、もう一度お試しください。',
  },
  photoCount_one: '写真{{count}}枚',
  photoCount_other: '写真{{count}}枚',
  editor: {
    newTitle: '新しい記録',
    editTitle: '記録',
    night: '日付',
    place: '場所',
    choosePlace: '場所を選択',
    moonLit: '輝面{{percent}}',
    notes: 'メモ',
    notesPlaceholder: '何が見えましたか？',
    noteLength: '{{length}} / {{maxLength}}文字',
    notesTooLong:
      '{{length}} / {{maxLength}}文字。保存するにはメモを短くしてください。下書きには全文が残ります。',
    empty: 'メモ、写真、場所のいずれかを追加してください。',
    saved: '記録を保存しました',
    diskFull: '端末の空き容量がありません。内容は失われていません。容量を空けて、もう一度お試しください。',
    notFoundTitle: '記録が見つかりません',
    notFound: 'この記録は削除されています。戻ると、ほかの記録を見られます。',
  },
  deleteEntry: {
    action: '記録を削除',
    title: 'この記録を削除しますか？',
    message: 'メモと写真はDusklineから完全に削除されます。写真ライブラリには影響しません。',
    done: '記録を削除しました',
  },
  discardDraft: {
    action: '下書きを破棄',
    title: 'この下書きを破棄しますか？',
    message: '保存していないメモと写真は削除されます。',
    confirm: '破棄',
  },
  removePhoto: {
    action: '写真を削除',
    title: 'この写真を削除しますか？',
    message: 'この記録から削除されます。写真ライブラリには影響しません。',
    confirm: '削除',
  },
  leave: {
    title: '保存せずに閉じますか？',
    addingPhotos: '写真を追加しています。このまま閉じると、残りの写真は追加されません。',
    unstored: '最新の変更を保存できませんでした。このまま閉じると失われます。',
    confirm: '保存せずに閉じる',
  },
  datePicker: {
    title: 'いつの夜ですか？',
    hint: '0時を過ぎていても、その夜が始まった夕方の日付になります。',
    previousMonth: '前の月',
    nextMonth: '次の月',
    previousYear: '前の年',
    nextYear: '次の年',
  },
  placePicker: { title: 'どこで見ましたか？', none: '場所なし' },
  photos: {
    heading: '写真 · {{current}} / {{max}}',
    add: '写真を追加',
    position: '写真{{total}}枚中{{position}}枚目',
    previous: '前の写真',
    next: '次の写真',
    missing: '写真なし',
    missingMessage:
      'この写真のファイルは端末にありません。メモは残っています。この写真を含むバックアップを読み込むと復元できます。',
    removeTint: '元の色で表示',
    restoreTint: '赤い表示に戻す',
    problem: {
      tooMany: '1件の記録に追加できる写真は{{max}}枚までのため、残りは追加されませんでした。',
      oversized: '{{maxMegabytes}}MBを超える写真は追加されませんでした。',
      unreadable:
        '読み込めない写真があり、追加されませんでした。クラウド上の写真は、先にダウンロードしてください。',
      diskFull: '端末の空き容量がないため、写真を追加できませんでした。メモは残っています。',
    },
  },
};
