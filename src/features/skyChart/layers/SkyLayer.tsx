import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MILKY_WAY_SPRITE_IDS, SOFT_SPRITE_SIZE, TOWN_GLOW_SPRITE_IDS } from '@/domain/skyChart/frame';
import type { SkyLight } from '@/domain/skyChart/skyLight';

import { useSkyChartPalette } from '../useSkyChartPalette';
import { FrameSprite } from './FrameSprite';
import { Glow } from './Glow';

/** The middle of the haze sprite lies on the horizon. */
const HAZE_LOCATIONS = [0.22, 0.38, 0.46, 0.5, 0.7, 0.9] as const;

const DiffuseLight = memo(function DiffuseLight(): ReactElement {
  const { haze, twilightGlow, townGlow, milkyWay } = useSkyChartPalette();
  const renderGlows = (spriteIds: readonly string[], color: string, opacity: number): ReactElement[] =>
    spriteIds.map((spriteId) => (
      <FrameSprite key={spriteId} spriteId={spriteId} width={SOFT_SPRITE_SIZE}>
        <Glow size={SOFT_SPRITE_SIZE} color={color} opacity={opacity} />
      </FrameSprite>
    ));
  return (
    <>
      <FrameSprite spriteId="haze" width={SOFT_SPRITE_SIZE}>
        <LinearGradient
          colors={[`${haze}00`, `${haze}38`, `${haze}70`, `${haze}B0`, `${haze}B0`, `${haze}00`]}
          locations={HAZE_LOCATIONS}
          style={StyleSheet.absoluteFill}
        />
      </FrameSprite>
      {renderGlows(['twilight'], twilightGlow, 0.6)}
      {renderGlows(MILKY_WAY_SPRITE_IDS, milkyWay, 0.55)}
      {renderGlows(TOWN_GLOW_SPRITE_IDS, townGlow, 0.75)}
    </>
  );
});

/** The sky's colour, with the haze, twilight, the Milky Way and the glow of towns. */
export function SkyLayer({
  light,
  hasDiffuseLight,
}: {
  light: SkyLight;
  hasDiffuseLight: boolean;
}): ReactElement {
  const { nightSky, twilightSky, daySky } = useSkyChartPalette();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: nightSky }]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: twilightSky, opacity: light.twilight }]} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: daySky, opacity: light.daylight }]} />
      {hasDiffuseLight && <DiffuseLight />}
    </View>
  );
}
