// `npm run dev`: the server and the app through their dev entries. Needs no key and no internet.
import { loadSettings, runServerAndApp } from './runServerAndApp';

const { apiPort } = loadSettings();
process.env.EXPO_OFFLINE ??= '1';

runServerAndApp({ server: 'poetry run python -m dev', app: 'expo start dev' }, apiPort);
