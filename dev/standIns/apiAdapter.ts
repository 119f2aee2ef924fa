import axios, { type AxiosAdapter, AxiosError, type AxiosResponse, getAdapter } from 'axios';

import type { ClockService } from '@/services/clock';

import { devControls } from '../controls';
import { createSampleResponse } from '../sampleResponses';

const RETRY_AFTER_SECONDS = '30';

/** An axios transport that follows `apiMode`, so that the app's real client handles every outcome. */
export function createDevApiAdapter(clock: ClockService): AxiosAdapter {
  return async (config) => {
    const { apiMode, weather } = devControls.getState();
    const createResponse = (status: number, data: object, headers = {}): AxiosResponse => ({
      status,
      statusText: '',
      data,
      headers,
      config,
    });

    if (apiMode === 'server') return getAdapter('xhr')(config);
    if (apiMode === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ETIMEDOUT, config);
    }
    if (apiMode === '429') {
      const response = createResponse(
        429,
        { detail: 'Rate limit exceeded' },
        { 'retry-after': RETRY_AFTER_SECONDS },
      );
      throw new AxiosError(
        'Request failed with status code 429',
        AxiosError.ERR_BAD_REQUEST,
        config,
        null,
        response,
      );
    }
    const conditions = { nowMs: clock.getNowMs(), weather, isEmpty: apiMode === 'empty' };
    return createResponse(200, createSampleResponse(new URL(axios.getUri(config)), conditions));
  };
}
