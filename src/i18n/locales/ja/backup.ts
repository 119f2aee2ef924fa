import type { Translation } from '../../translation';
import type { en } from '../en';

export const backup: Translation<typeof en.backup> = {
  title: 'バックアップ',
  intro:
    'Dusklineにはアカウントがなく、日誌の控えはお預かりしていません。バックアップがあれば、新しい端末への移行や、紛失時の復元ができます。',
  megabytes: '{{value}}MB',
  keepOpen: '完了するまで、この画面を開いたままにしてください。',
  export: {
    title: '書き出し',
    message: '日誌、写真、保存した場所、設定を1つのzipファイルにまとめます。',
    caution: 'ファイルは暗号化されず、スポットの位置も含まれます。他人に見られない場所に保管してください。',
    action: 'バックアップを書き出す',
    withoutPhotos: '写真なしで書き出す',
    running: '書き出し中… {{percent}}',
    done: 'バックアップを作成しました（{{size}}）',
    doneHint: 'ファイルを保存せずに共有画面を閉じた場合は、もう一度書き出してください。',
    missingPhotos_one: '{{count}}枚の写真はこの端末にないため、バックアップに含まれていません。',
    missingPhotos_other: '{{count}}枚の写真はこの端末にないため、バックアップに含まれていません。',
    problem: {
      noSpace: 'バックアップを作成する空き容量がありません。容量を空けて、もう一度お試しください。',
      oversized: '日誌がバックアップの上限サイズを超えています。',
      failed: 'バックアップを作成できませんでした。データは変更されていません。もう一度お試しください。',
    },
  },
  import: {
    title: '読み込み',
    message: 'バックアップの内容を、重複しないようにこの端末のデータへ追加します。',
    caution: '両方の端末で編集された記録は、どちらの版も残ります。オフのオンラインデータはオフのままです。',
    action: 'バックアップを読み込む',
    running: '読み込み中… {{percent}}',
    done: 'バックアップを読み込みました',
    nothingNew: 'このバックアップの内容は、すべてこの端末にあります。',
    addedEntries_one: '記録を{{count}}件追加',
    addedEntries_other: '記録を{{count}}件追加',
    updatedEntries_one: '記録を{{count}}件更新',
    updatedEntries_other: '記録を{{count}}件更新',
    conflicts_one: '{{count}}件の記録は両方の端末で編集されていたため、どちらの版も日誌に残しました',
    conflicts_other: '{{count}}件の記録は両方の端末で編集されていたため、どちらの版も日誌に残しました',
    drafts_one: '下書きを{{count}}件追加',
    drafts_other: '下書きを{{count}}件追加',
    photos_one: '写真を{{count}}枚追加',
    photos_other: '写真を{{count}}枚追加',
    places_one: '保存した場所を{{count}}か所追加',
    places_other: '保存した場所を{{count}}か所追加',
    settings: '設定を復元',
    unchanged: 'この端末のデータは変更されていません。',
    problem: {
      foreign:
        'このファイルはDusklineのバックアップではありません。Dusklineで書き出したzipファイルを選んでください。',
      damaged: 'このバックアップは破損しているか、不完全です。コピーし直すか、新しく書き出してください。',
      newer:
        'このバックアップは新しいバージョンのDusklineで作成されています。アプリをアップデートして、もう一度お試しください。',
      oversized: 'このファイルは大きすぎて読み込めません。',
      unsafePath: 'このzipファイルにはフォルダの外を指すファイルが含まれているため、安全に開けません。',
      unsupportedZip:
        'このzipファイルはパスワード付きか、特殊な方式で圧縮されています。展開してから、標準の設定で圧縮し直してください。',
      severalBackups:
        'このzipファイルには複数のバックアップが含まれています。1つずつ圧縮して読み込んでください。',
      noSpace: 'このバックアップを読み込む空き容量がありません。容量を空けて、もう一度お試しください。',
      failed:
        'バックアップを読み込めませんでした。ファイルがこの端末にあることを確認して、もう一度お試しください。',
    },
  },
  limits:
    '上限は、全体で{{archiveGigabytes}}GB、ファイル数{{fileCount}}、写真1枚あたり{{photoMegabytes}}MB、テキスト{{dataMegabytes}}MBです。',
};
