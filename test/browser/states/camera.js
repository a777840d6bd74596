import { hangCall, rejectCall } from './fixtures';
import { controlPhone, pressControl } from './steps';

const OPEN_CAMERA = [pressControl('home.read')];
const CAPTURE_PHOTO = [...OPEN_CAMERA, pressControl('camera.shutter')];
const NO_PERMISSION = { camera: { hasPermission: false } };

export const CAMERA_STATES = {
  camera: { steps: OPEN_CAMERA, expectedKey: 'camera.hints.sharp' },
  'camera-blurred': {
    conditions: { blur: 'on' },
    steps: OPEN_CAMERA,
    expectedKey: 'camera.hints.blurred',
  },
  'camera-dark': {
    conditions: { dark: 'on' },
    steps: OPEN_CAMERA,
    expectedKey: 'camera.hints.darkWithTorch',
    isMultilingual: true,
  },
  'camera-torch': {
    steps: [...OPEN_CAMERA, pressControl('camera.light', 'switch')],
    expectedKey: 'camera.hints.sharp',
  },
  'camera-shortcut': {
    steps: [controlPhone(phone => phone.cameraShortcut.emitLaunch())],
    expectedKey: 'camera.hints.autoCapture',
  },
  'camera-loading': {
    faults: [hangCall('textRecognizer.recognizeText')],
    steps: CAPTURE_PHOTO,
    expectedKey: 'camera.reading',
  },
  'camera-no-text': {
    conditions: { paper: 'blank' },
    phoneOptions: { textRecognizer: { blocks: [] } },
    steps: CAPTURE_PHOTO,
    expectedKey: 'readErrors.noText',
    isMultilingual: true,
  },
  'camera-denied': {
    phoneOptions: NO_PERMISSION,
    steps: OPEN_CAMERA,
    expectedKey: 'camera.denied.title',
    isMultilingual: true,
  },
  'camera-denied-unreadable-photo': {
    phoneOptions: NO_PERMISSION,
    faults: [rejectCall('imageResizer.resizeImage')],
    steps: [...OPEN_CAMERA, pressControl('camera.pickInstead')],
    expectedKey: 'readErrors.imageUnreadable',
  },
  'camera-denied-settings-toast': {
    phoneOptions: NO_PERMISSION,
    faults: [rejectCall('linking.openAppSettings')],
    steps: [...OPEN_CAMERA, pressControl('camera.openSettings')],
    expectedKey: 'camera.openSettingsFailed',
  },
  'camera-missing': {
    phoneOptions: { camera: { hasDevice: false } },
    steps: OPEN_CAMERA,
    expectedKey: 'camera.noDevice.title',
  },
  'camera-failed': {
    faults: [rejectCall('camera.hasDevice')],
    steps: OPEN_CAMERA,
    expectedKey: 'camera.failed.title',
  },
};
