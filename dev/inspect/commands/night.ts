import { computeCoreWindow } from '@/domain/astronomy/milkyWayCore';
import { computeNight } from '@/domain/astronomy/night';

import { defineLineCommand } from '../command';
import { nightRequestSchema } from '../schemas';

function formatTime(timeMs: number | null | undefined): string | null {
  return typeof timeMs === 'number' ? new Date(timeMs).toISOString() : null;
}

export const inspectNight = defineLineCommand(nightRequestSchema, (request) => {
  const night = computeNight(request, request.nightDate);
  return {
    sunset: formatTime(night.sunsetMs),
    darkStart: formatTime(night.darkness?.startMs),
    darkEnd: formatTime(night.darkness?.endMs),
    sunrise: formatTime(night.sunriseMs),
    darkHours: night.darknessHours,
    moonIllumination: night.moonIllumination,
    moonUpFraction: night.moonUpFraction,
    coreMoonFreeHours: computeCoreWindow(request, night).moonFreeHours,
  };
});
