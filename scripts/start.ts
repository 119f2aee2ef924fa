// `npm start`: the server and the app through their production entries, with the real feeds.
import { lanNetworkSync } from 'lan-network';

import { loadSettings, runServerAndApp } from './runServerAndApp';

const { apiPort } = loadSettings();
const { address } = lanNetworkSync({ noProbe: true, noDhcp: true });
process.env.EXPO_PUBLIC_API_URL ||= `http://${address}:${apiPort}`;

runServerAndApp(
  {
    server: 'poetry run python -m duskline.migrate && poetry run python -m duskline',
    app: 'expo start --scheme duskline',
  },
  apiPort,
);
