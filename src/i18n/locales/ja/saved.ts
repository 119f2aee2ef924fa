import type { Translation } from '../../translation';
import type { en } from '../en';

export const saved: Translation<typeof en.saved> = {
  title: '保存済み',
  count_one: '{{count}}か所',
  count_other: '{{count}}か所',
  add: '追加',
  addPlace: '場所を追加',
  home: 'ホーム',
  filter: '保存した場所を検索',
  noMatch: '保存した場所に「{{query}}」と一致するものはありません。',
  empty: {
    overline: 'まだ場所がありません',
    title: 'お気に入りの星空を保存',
    message: '自宅の庭や展望台、公園を保存すると、条件の良い夜が近づいたときにお知らせします。',
  },
  name: {
    label: '名前',
    placeholder: '例：自宅の庭',
    empty: '空白以外の文字を1文字以上入力してください。',
    tooLong: '名前は{{max}}文字以内にしてください。',
  },
  options: {
    open: '{{place}}のオプション',
    threshold: '通知するスコア',
    thresholdValue: '{{threshold}}点以上',
    thresholdHint: '通知は正午に届き、1日1回までです。',
    rename: '名前を変更',
    home: 'ホーム',
    homeHint: 'ウォッチとナイトビジョンの自動切り替えに使用',
    cancelTrip: '遠征を取り消す',
  },
  delete: {
    title: '「{{place}}」を削除しますか？',
    message: '通知と遠征の予定は取り消されます。日誌の記録は残ります。',
    done: '「{{place}}」を削除しました。',
  },
  reminder: {
    on: '{{threshold}}点以上で通知',
    off: '通知オフ',
    unavailable: '通知は利用不可',
    spoken: '{{state}}：{{place}}',
    denied: 'Dusklineの通知が許可されていないため、お知らせできません。',
    unreachable: {
      glow: 'この場所は光害のため最高でも{{maxTotal}}点で、{{threshold}}点には届きません。',
      glowCap:
        'この場所は光害のため最高でも{{maxTotal}}点で、{{threshold}}点には届きません。ほとんどの夜が同じようなスコアになるため、基準を下げると通知が頻繁に届きます。',
      usualCloud: '予報がオフの間、この場所は最高でも{{maxTotal}}点で、{{threshold}}点には届きません。',
    },
    useThreshold: '{{threshold}}点に変更',
  },
  notification: {
    channel: '星空の通知',
    tonightTitle: '今夜の{{place}}',
    laterTitle: '{{date}}の{{place}}',
    tripTitle: '{{place}}への遠征',
    score: {
      forecast: '雲の予報では100点中{{total}}点です。',
      blended: '予報と平年の雲量を合わせると100点中{{total}}点です。',
      usual: '平年の雲量のみの計算で100点中{{total}}点です。',
    },
    others_one: '保存した場所のうち、ほかに{{count}}か所も期待できます。',
    others_other: '保存した場所のうち、ほかに{{count}}か所も期待できます。',
  },
  trip: {
    upcoming: '遠征予定 · {{night}}',
    past: '遠征 · {{night}}',
    scoreRose: 'スコアが{{from}}点から{{to}}点に上がりました。',
    scoreFell: 'スコアが{{from}}点から{{to}}点に下がりました。',
    newClosures_one: '新しい閉鎖情報{{count}}件：',
    newClosures_other: '新しい閉鎖情報{{count}}件：',
    liftedClosures_one: '{{count}}件の閉鎖が解除されました。',
    liftedClosures_other: '{{count}}件の閉鎖が解除されました。',
    acknowledge: 'OK',
    journalPrompt: '星空はいかがでしたか？忘れないうちに記録しましょう。',
    writeEntry: '日誌に記録',
    dismiss: '記録しない',
    more_one: '「保存済み」にほか{{count}}件の遠征',
    more_other: '「保存済み」にほか{{count}}件の遠征',
  },
  addSpot: {
    ownSpot: 'または自分のスポットを追加',
    usePosition: '現在地',
    usePositionHint: '圏外でも利用可能',
    useMap: '地図で選択',
    useMapHint: '地図上の地点を長押し',
    denied: 'Dusklineの位置情報がオフです。許可するか、別の方法でスポットを追加してください。',
    unavailable:
      '現在地を取得できませんでした。位置情報がオンになっているか確認するか、別の方法でスポットを追加してください。',
    privacy:
      'スポットはこの端末だけに保存されます。予報の取得には、約{{distance}}単位に丸めた位置を使います。',
    change: '別の場所を選択',
    fromTown: '{{town}}の{{offset}}',
    save: '場所を保存',
    saved: '「{{place}}」を保存しました。',
    alreadySaved: 'この場所はすでに保存されています。',
    water: 'この地点は水上のようです。違う場合は、符号と、緯度が先になっているかを確認してください。',
    discard: { title: 'この場所を破棄しますか？', message: 'まだ保存されていません。', confirm: '破棄' },
  },
  coordinates: {
    label: '緯度と経度',
    hint: '例：44.4287, −110.5885、44°25′43″N 110°35′19″W、または地図のリンク',
    preview: 'このスポットを確認',
    // The direction and the following character form one word, such as 北緯 or 西経.
    position: '{{latDirection}}緯{{lat}}°、{{lonDirection}}経{{lon}}°',
    problem: {
      empty: '緯度と経度を入力してください（例：44.4287, −110.5885）。',
      incomplete: '値が1つしかありません。緯度、経度の順に入力してください。',
      ambiguous:
        'この数値は複数の読み方ができます。「48,137; 11,575」のように、緯度と経度をセミコロンで区切ってください。',
      unreadable: '座標として読み取れません。「44.4287, −110.5885」の形式でお試しください。',
      linkWithoutCoordinates:
        'このリンクには座標が含まれていません。地図アプリで開き、座標をコピーしてください。',
      latitudeRange:
        '緯度は南緯90°〜北緯90°の範囲で入力してください。緯度が先になっているかも確認してください。',
      longitudeRange: '経度は西経180°〜東経180°の範囲で入力してください。',
      minutesRange: '分と秒は60未満にしてください。',
      sameAxis: '一方は北緯か南緯、もう一方は東経か西経にしてください。',
      signConflict: 'マイナス記号と方位の文字は、どちらか一方だけを使ってください。',
      ambiguousLetter: '「O」は東と西のどちらにも読めます。EかWを使ってください。',
    },
  },
};
