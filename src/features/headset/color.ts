import type { DomeColor } from './schema';

export function parseColor(hexColor: string): DomeColor {
  const readChannel = (offset: number): number => parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return { red: readChannel(1), green: readChannel(3), blue: readChannel(5) };
}

export function mixColor(from: DomeColor, hexColor: string, fraction: number): DomeColor {
  const to = parseColor(hexColor);
  const mix = (channel: keyof DomeColor): number => from[channel] + fraction * (to[channel] - from[channel]);
  return { red: mix('red'), green: mix('green'), blue: mix('blue') };
}
