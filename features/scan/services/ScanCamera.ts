import { delay, Mutex, withTimeout } from 'es-toolkit';
import type { CameraOrientation, CameraView } from 'expo-camera';
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand';

import type { OutsideFile, Storage } from '@/services/Device';
import { AppError, failure } from '@/utils/errors';

import { takeFrame, type Frame } from './cameraFrames';

// A full still takes iOS seconds, so it looks at a small size. A change restarts Android's camera, so it keeps one.
const PICTURE_SIZES = Platform.select({
  ios: { looking: '640x480', shooting: 'Photo' },
  default: { looking: '3264x2448', shooting: '3264x2448' },
});
// No event says that a new size or the torch has taken effect, and that focus and exposure have caught up.
const SETTLE_MS = 700;
// Android never answers a request that its camera closed on.
const ANSWER_MS = 10_000;

/** One camera view, shared by the live outline and the shutter. iOS refuses a second request, so they take turns. */
export class ScanCamera {
  /** Props for the view. */
  readonly store = createStore(() => ({ pictureSize: PICTURE_SIZES.looking, enableTorch: false }));
  private readonly turns = new Mutex();
  private view: CameraView | null = null;
  private held: CameraOrientation = 'portrait';

  constructor(private readonly storage: Storage) {}

  readonly attach = (view: CameraView | null): void => {
    this.view = view;
  };

  readonly onTurned = ({ orientation }: { orientation: CameraOrientation }): void => {
    this.held = orientation;
  };

  look(portrait: boolean): Promise<Frame> {
    return this.inTurn(() => takeFrame(this.running(), { held: this.held, portrait }, this.storage));
  }

  async shoot(): Promise<OutsideFile> {
    const shot = this.inTurn(async () => {
      await this.changeSize(PICTURE_SIZES.shooting);
      // Unprocessed, Android hands over the camera's own JPEG, whose EXIF says which way is up.
      return this.running().takePictureAsync({
        imageType: 'jpg',
        quality: 0.95,
        skipProcessing: true,
        shutterSound: false,
      });
    });
    void this.inTurn(() => this.rest());
    const { uri } = await shot.catch((cause: unknown) => {
      throw cause instanceof AppError
        ? cause
        : new AppError('camera', "The camera didn't take the photo. Try again.", String(cause));
    });
    if (this.view) return { uri, name: 'Photo' };
    await this.storage.discard(uri);
    throw failure('cancelled');
  }

  /** A change of size may put the torch out, so the size stays at full while it is lit. */
  setTorch(enableTorch: boolean): Promise<void> {
    return this.inTurn(async () => {
      await this.changeSize(PICTURE_SIZES.shooting);
      this.store.setState({ enableTorch });
      await delay(SETTLE_MS);
      await this.rest();
    });
  }

  private async rest(): Promise<void> {
    if (!this.store.getState().enableTorch) await this.changeSize(PICTURE_SIZES.looking);
  }

  private async changeSize(pictureSize: string): Promise<void> {
    if (pictureSize === this.store.getState().pictureSize) return;
    this.store.setState({ pictureSize });
    await delay(SETTLE_MS);
  }

  /** The camera stops while the app is away, and expo-camera doesn't check that before it asks for a photo. */
  private running(): CameraView {
    if (!this.view || AppState.currentState !== 'active') throw failure('cancelled');
    return this.view;
  }

  private async inTurn<T>(work: () => Promise<T>): Promise<T> {
    await this.turns.acquire();
    return withTimeout(async () => work(), ANSWER_MS).finally(() => this.turns.release());
  }
}
