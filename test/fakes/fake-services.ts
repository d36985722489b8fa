import { randomUUID } from 'node:crypto';

import type { DecimalSeparator } from '../../src/geometry/model/display-options';
import type { PickedFile, Services, Unsubscribe } from '../../src/store/services/services';
import type { ScenePainter } from '../../src/store/services/skia/scene-painter';
import { createTestPainter } from '../painting/test-painter';
import { FakeClipboard, FakePhotos, FakeSharing } from './fake-files';
import { FakeStorage } from './fake-storage';
import { FakeThumbnails } from './fake-thumbnails';

export class FakeServices implements Services {
  readonly storage: FakeStorage;
  readonly thumbnails = new FakeThumbnails();
  readonly sharing = new FakeSharing();
  readonly photos = new FakePhotos();
  readonly clipboard = new FakeClipboard();
  decimalSeparator: DecimalSeparator = '.';
  readonly pickFile = jest.fn((): Promise<PickedFile | null> => Promise.resolve(null));
  readonly triggerHaptic = jest.fn();
  readonly openSystemSettings = jest.fn();
  readonly createId = (): string => randomUUID();
  readonly loadPainter = jest.fn((): Promise<ScenePainter> => Promise.resolve(createTestPainter()));
  private readonly appStateListeners = new Set<(isActive: boolean) => void>();

  constructor(storage = new FakeStorage()) {
    this.storage = storage;
  }

  readonly subscribeToAppState = (listener: (isActive: boolean) => void): Unsubscribe => {
    this.appStateListeners.add(listener);
    return () => void this.appStateListeners.delete(listener);
  };

  setAppState(isActive: boolean): void {
    for (const listener of this.appStateListeners) listener(isActive);
  }
}
