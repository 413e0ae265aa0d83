interface SkiaObject {
  /** The native `SkParagraphBuilder` lacks this method, although its type declares it. */
  dispose?(): void;
}

/** Registers `object` for disposal at the end of the scope, and returns it. */
export type TrackObject = <T extends SkiaObject>(object: T) => T;

/**
 * Disposes the objects that `run` tracks, which Skia's WebAssembly build never frees by itself.
 * A recorded picture keeps its own references to them.
 */
export function runInDisposalScope<Result>(run: (track: TrackObject) => Result): Result {
  const objects: SkiaObject[] = [];
  try {
    return run(object => {
      objects.push(object);
      return object;
    });
  } finally {
    objects.forEach(object => object.dispose?.());
  }
}
