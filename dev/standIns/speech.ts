export { createDeviceSpeech as createBrowserSpeech } from '@/services/speech';
