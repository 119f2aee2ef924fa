import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { buildArcPath } from '@/components/score/arc';
import { MAX_PART } from '@/domain/scoring/parts';
import type { WidgetSize } from '@/services/widgets';
import type { FontName } from '@/theme/fonts';

import type { MessageModel, NightModel, WidgetColor, WidgetModel } from './widgetModel';

const PADDING = 14;
const RING_RADIUS = 21;
const PART_GAP = 12;
/** From this width, in dp, the details stand beside the ring. */
const MIN_WIDE_WIDTH = 280;
/** From this height, in dp, a wide widget shows the four parts and a narrow one the large ring. */
const MIN_TALL_HEIGHT = 160;
const TITLE_FONT: FontName = 'PlayfairDisplay_500Medium';
const NUMERAL_FONT: FontName = 'Cinzel_400Regular';

interface LineProps {
  text: string;
  fontSize: number;
  color: WidgetColor;
  fontFamily?: FontName;
  maxLines?: number;
}

/** The widget is a bitmap of fixed size, in which scaled text would push the last lines out. */
function Line({ text, maxLines = 1, ...style }: LineProps): ReactElement {
  return <TextWidget text={text} maxLines={maxLines} truncate="END" allowFontScaling={false} style={style} />;
}

function Ring({ night: { total, colors }, size }: { night: NightModel; size: number }): ReactElement {
  const buildPath = (fraction: number, color: string): string =>
    `<path d="${buildArcPath(RING_RADIUS, 0, fraction)}" stroke="${color}"/>`;
  const paths = buildPath(1, colors.track) + (total > 0 ? buildPath(total / 100, colors.score) : '');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-24 -24 48 48" fill="none" stroke-width="3" stroke-linecap="round">${paths}</svg>`;
  const square = { width: size, height: size };
  return (
    <OverlapWidget style={square}>
      <SvgWidget svg={svg} style={square} />
      <FlexWidget style={{ ...square, alignItems: 'center', justifyContent: 'center' }}>
        <Line
          text={String(total)}
          fontSize={Math.round(size * 0.38)}
          color={colors.text}
          fontFamily={NUMERAL_FONT}
        />
      </FlexWidget>
    </OverlapWidget>
  );
}

function Details({ night, size }: { night: NightModel; size: WidgetSize }): ReactElement {
  const { colors } = night;
  const isWide = size.width >= MIN_WIDE_WIDTH;
  const isTall = size.height >= MIN_TALL_HEIGHT;
  const fontSize = 11 + Number(isWide) + Number(isTall);
  return (
    <FlexWidget>
      <Line
        text={night.placeName}
        fontSize={fontSize + (isTall ? 6 : 4)}
        color={colors.text}
        fontFamily={TITLE_FONT}
      />
      <Line
        text={isWide ? night.bestHours : night.bestHoursShort}
        fontSize={fontSize}
        color={colors.bestHours}
      />
      {night.limit !== '' && (
        <Line text={night.limit} fontSize={fontSize} color={colors.limit} maxLines={isTall ? 2 : 1} />
      )}
      <Line text={night.footnote} fontSize={fontSize - 2} color={colors.textMuted} />
    </FlexWidget>
  );
}

function PartBars({ night: { parts, colors }, width }: { night: NightModel; width: number }): ReactElement {
  const barWidth = Math.floor((width - PART_GAP * (parts.length - 1)) / parts.length);
  const bar = { height: 4, borderRadius: 2 };
  return (
    <FlexWidget style={{ flexDirection: 'row', flexGap: PART_GAP, marginTop: 10 }}>
      {parts.map(({ label, value }) => (
        <FlexWidget key={label} style={{ flexGap: 3 }}>
          <FlexWidget style={{ width: barWidth, flexDirection: 'row', justifyContent: 'space-between' }}>
            <Line text={label} fontSize={10} color={colors.textMuted} />
            <Line text={String(value)} fontSize={10} color={colors.text} />
          </FlexWidget>
          <FlexWidget style={{ ...bar, width: barWidth, backgroundColor: colors.track }}>
            <FlexWidget
              style={{
                ...bar,
                width: Math.round((barWidth * value) / MAX_PART),
                backgroundColor: colors.accent,
              }}
            />
          </FlexWidget>
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

function Night({ night, size }: { night: NightModel; size: WidgetSize }): ReactElement {
  const { colors } = night;
  const isTall = size.height >= MIN_TALL_HEIGHT;
  const heading = (
    <Line
      text={night.heading.toUpperCase()}
      fontSize={10}
      color={colors.accent}
      fontFamily="Inter_600SemiBold"
    />
  );

  if (size.width < MIN_WIDE_WIDTH) {
    return (
      <FlexWidget style={{ flexGap: isTall ? 6 : 0 }}>
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 8 }}>
          <Ring night={night} size={isTall ? 52 : 34} />
          <FlexWidget>
            {heading}
            <Line text={night.rating} fontSize={14} color={colors.text} fontFamily={TITLE_FONT} />
          </FlexWidget>
        </FlexWidget>
        <Details night={night} size={size} />
      </FlexWidget>
    );
  }
  return (
    <FlexWidget>
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 14 }}>
        <FlexWidget style={{ alignItems: 'center' }}>
          <Ring night={night} size={isTall ? 68 : 58} />
          <Line text={night.rating} fontSize={13} color={colors.accent} fontFamily={TITLE_FONT} />
        </FlexWidget>
        <FlexWidget>
          {heading}
          <Details night={night} size={size} />
        </FlexWidget>
      </FlexWidget>
      {isTall && <PartBars night={night} width={size.width - 2 * PADDING} />}
    </FlexWidget>
  );
}

function Message({ notice: { title, message, colors } }: { notice: MessageModel }): ReactElement {
  return (
    <FlexWidget style={{ flexGap: 4 }}>
      <Line text={title} fontSize={16} color={colors.text} fontFamily={TITLE_FONT} maxLines={2} />
      <Line text={message} fontSize={12} color={colors.textMuted} maxLines={3} />
    </FlexWidget>
  );
}

/** The library calls these components as plain functions, so they use no hooks and no fragments. */
export function AndroidWidget({ model, size }: { model: WidgetModel; size: WidgetSize }): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: model.url }}
      accessibilityLabel={model.spokenSummary}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        paddingHorizontal: PADDING,
        borderRadius: 22,
        backgroundColor: model.colors.background,
      }}
    >
      {model.kind === 'night' ? <Night night={model} size={size} /> : <Message notice={model} />}
    </FlexWidget>
  );
}
