import path from 'node:path';
import {copyToWorkletRuntime, type Worklet} from '../support/workletRuntime';

/** Loads the modules and returns their worklets, private ones too, by observing `__initData`. */
function listModuleWorklets(modulePaths: string[]): Worklet[] {
  const worklets: Worklet[] = [];
  Reflect.defineProperty(Function.prototype, '__initData', {
    configurable: true,
    set(value) {
      worklets.push(Object.defineProperty(this, '__initData', {value, enumerable: true}));
    },
  });
  modulePaths.forEach(modulePath => jest.requireActual(path.resolve(modulePath)));
  Reflect.deleteProperty(Function.prototype, '__initData');
  return worklets.filter(({__initData}) => __initData.location.startsWith(path.resolve('src')));
}

it("copies each of the app's module-level worklets with everything that it captures", () => {
  const worklets = listModuleWorklets([
    'App.tsx',
    'src/native/camera/renderFrame.ts',
    'src/native/pictureEncoder.ts',
  ]);

  expect(worklets.length).toBeGreaterThan(100);
  expect(() => copyToWorkletRuntime(worklets)).not.toThrow();
});

it('rejects a worklet that calls a function without the directive', () => {
  function doubleValue(value: number): number {
    return 2 * value;
  }
  function quadrupleValue(value: number): number {
    'worklet';
    return doubleValue(doubleValue(value));
  }

  expect(() => copyToWorkletRuntime(quadrupleValue)).toThrow(
    'quadrupleValue captures doubleValue, which is not a worklet',
  );
});
