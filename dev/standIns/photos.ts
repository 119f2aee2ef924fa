export { createDevicePhotos as createBrowserPhotos } from '@/services/photos';
