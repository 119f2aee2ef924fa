import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type Alert = Schemas['Alert'];
export type AuroraGrid = Schemas['AuroraGrid'];
export type CompactForecast = Schemas['CompactForecast'];
export type FeedUpdate = Schemas['FeedUpdate'];
export type ForecastBatch = Schemas['ForecastBatch'];
export type ForecastCache = Schemas['ForecastCache'];
export type ForecastHour = Schemas['ForecastHour'];
export type UsParkInfo = Schemas['UsParkInfo'];

export type WeatherFeed = 'forecast' | 'smoke';

export type ApiFailure = 'timeout' | 'rateLimited' | 'unreachable' | 'unavailable';

export type ApiResult<Data> =
  { isOk: true; data: Data } | { isOk: false; failure: ApiFailure; retryAfterMs: number | null };

/** The app's only connection to its server. */
export interface DataApi {
  getForecast(regionId: string, feeds: WeatherFeed[]): Promise<ApiResult<ForecastCache>>;
  getForecasts(regionIds: string[], feeds: WeatherFeed[]): Promise<ApiResult<ForecastBatch>>;
  getAlerts(parkCode: string): Promise<ApiResult<Alert[]>>;
  getAurora(): Promise<ApiResult<AuroraGrid>>;
  getParkInfo(parkCode: string): Promise<ApiResult<UsParkInfo>>;
  /** Calls `listener` when the server's alerts or aurora grid change. Returns the unsubscribe function. */
  subscribeToUpdates(listener: (update: FeedUpdate) => void): () => void;
}
