import { Capsule, Gauge, HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  kerning,
  lineLimit,
  minimumScaleFactor,
  padding,
  textCase,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { MessageModel, NightModel, WidgetModel } from './widgetModel';

/**
 * The `widget` directive turns this function into a string, which the widget extension evaluates on its own.
 * It can therefore use nothing from the module except @expo/ui, under the imported names.
 */
export function IosWidget(props: { model?: WidgetModel }, environment: WidgetEnvironment): ReactElement {
  'widget';

  const family = environment.widgetFamily;
  const model = props.model;
  // The system's loading placeholder has no props.
  if (!model) return <Image systemName="moon.stars" modifiers={[containerBackground('clear', 'widget')]} />;

  const colors = model.colors;
  const isOnLockScreen = family.startsWith('accessory');
  // The lock screen draws in one colour, and turns darker colours into transparency.
  const getColor = (color: string): string => (isOnLockScreen ? 'primary' : color);

  function renderText(text: string, size: number, color: string, isTitle?: boolean): ReactElement {
    const typeface = font(isTitle ? { size, design: 'serif', weight: 'medium' } : { size });
    return (
      <Text modifiers={[typeface, foregroundStyle(getColor(color)), lineLimit(1), minimumScaleFactor(0.7)]}>
        {text}
      </Text>
    );
  }

  // The extension does not draw a gauge's own labels, so the total is stacked on top.
  function renderGauge(night: NightModel): ReactElement {
    return (
      <ZStack>
        <Gauge
          value={night.total}
          max={100}
          modifiers={[gaugeStyle('circular'), tint(getColor(colors.score))]}
        />
        {renderText(String(night.total), 21, colors.text, true)}
      </ZStack>
    );
  }

  function renderHeading(night: NightModel): ReactElement {
    return (
      <Text
        modifiers={[
          font({ size: 10, weight: 'semibold' }),
          kerning(1),
          textCase('uppercase'),
          foregroundStyle(colors.accent),
          lineLimit(1),
          minimumScaleFactor(0.7),
        ]}
      >
        {night.heading}
      </Text>
    );
  }

  function renderDetails(night: NightModel, size: number): ReactElement {
    return (
      <VStack alignment="leading" spacing={0}>
        {renderText(night.placeName, size + 5, colors.text, true)}
        {renderText(
          family === 'systemSmall' ? night.bestHoursShort : night.bestHours,
          size,
          colors.bestHours,
        )}
        {night.limit !== '' && renderText(night.limit, size, colors.limit)}
        {renderText(night.footnote, size - 2, colors.textMuted)}
      </VStack>
    );
  }

  function renderPart(part: NightModel['parts'][number]): ReactElement {
    const barWidth = 58;
    return (
      <VStack key={part.label} alignment="leading" spacing={3} modifiers={[frame({ maxWidth: Infinity })]}>
        <HStack spacing={2} modifiers={[frame({ width: barWidth })]}>
          {renderText(part.label, 10, colors.textMuted)}
          <Spacer minLength={0} />
          {renderText(String(part.value), 10, colors.text)}
        </HStack>
        <ZStack alignment="leading">
          <Capsule modifiers={[foregroundStyle(colors.track), frame({ width: barWidth, height: 4 })]} />
          <Capsule
            modifiers={[
              foregroundStyle(colors.accent),
              frame({ width: (barWidth * part.value) / 25, height: 4 }),
            ]}
          />
        </ZStack>
      </VStack>
    );
  }

  function renderNight(night: NightModel): ReactElement {
    const scoreAndPlace = `${night.total} · ${night.placeName}`;
    switch (family) {
      case 'accessoryInline':
        return <Text>{scoreAndPlace}</Text>;
      case 'accessoryCircular':
        return (
          <ZStack alignment="bottom">
            {renderGauge(night)}
            {night.isStale && <Image systemName="clock" size={11} />}
          </ZStack>
        );
      case 'accessoryRectangular':
        return (
          <VStack alignment="leading" spacing={0}>
            {renderText(scoreAndPlace, 16, colors.text, true)}
            {renderText(night.bestHoursShort, 12, colors.text)}
            {night.limit !== '' && renderText(night.limit, 12, colors.text)}
            {night.isStale && renderText(night.footnote, 10, colors.text)}
          </VStack>
        );
      case 'systemSmall':
        return (
          <VStack alignment="leading" spacing={0}>
            <HStack spacing={8}>
              {renderGauge(night)}
              <VStack alignment="leading" spacing={2}>
                {renderHeading(night)}
                {renderText(night.rating, 15, colors.text, true)}
              </VStack>
            </HStack>
            <Spacer minLength={0} />
            {renderDetails(night, 11)}
          </VStack>
        );
      default:
        return (
          <VStack alignment="leading" spacing={0}>
            <HStack spacing={14}>
              <VStack spacing={0}>
                {renderGauge(night)}
                {renderText(night.rating, 13, colors.accent, true)}
              </VStack>
              <VStack alignment="leading" spacing={1}>
                {renderHeading(night)}
                {renderDetails(night, 13)}
              </VStack>
            </HStack>
            <Spacer minLength={4} />
            <HStack spacing={4}>{night.parts.map(renderPart)}</HStack>
          </VStack>
        );
    }
  }

  function renderMessage(notice: MessageModel): ReactElement {
    const icon = <Image systemName="moon.stars" size={24} color={getColor(colors.accent)} />;
    if (family === 'accessoryInline') return <Text>{notice.title}</Text>;
    if (family === 'accessoryCircular') return icon;
    return (
      <VStack alignment="leading" spacing={isOnLockScreen ? 0 : 6}>
        {!isOnLockScreen && icon}
        {renderText(notice.title, 16, colors.text, true)}
        <Text modifiers={[font({ size: 12 }), foregroundStyle(getColor(colors.textMuted))]}>
          {notice.message}
        </Text>
      </VStack>
    );
  }

  // iOS 16 reports no widgetContentMargins, applies no margins and ignores containerBackground.
  const ios16Modifiers =
    isOnLockScreen || environment.widgetContentMargins
      ? []
      : [padding({ all: 16 }), frame({ maxHeight: Infinity }), background(colors.background)];

  return (
    <ZStack
      modifiers={[
        frame({ maxWidth: Infinity, alignment: family === 'accessoryCircular' ? 'center' : 'leading' }),
        ...ios16Modifiers,
        accessibilityElement('ignore'),
        accessibilityLabel(model.spokenSummary),
        widgetURL(model.url),
        containerBackground(isOnLockScreen ? 'clear' : colors.background, 'widget'),
      ]}
    >
      {model.kind === 'night' ? renderNight(model) : renderMessage(model)}
    </ZStack>
  );
}
