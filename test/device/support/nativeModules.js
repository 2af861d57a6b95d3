// Native halves for a test to script. The libraries' own JavaScript runs over them.
// Import it before anything that imports those libraries.
import { NativeModules } from 'react-native';

export const native = {
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  RNBootSplash: { hide: jest.fn() },
  RNCImageCropPicker: { openCropper: jest.fn(), clean: jest.fn() },
  RNDocumentPicker: { pick: jest.fn(), keepLocalCopy: jest.fn() },
  RNShare: { open: jest.fn(), isBase64File: jest.fn() },
};

for (const [name, methods] of Object.entries(native)) {
  NativeModules[name] = { getConstants: () => ({}), ...methods };
}

beforeEach(() => {
  for (const method of Object.values(native).flatMap(Object.values)) method.mockReset();
});
