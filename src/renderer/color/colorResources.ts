import type {SkImage, SkRuntimeEffect} from '@shopify/react-native-skia';
import {compileShader} from '../drawing/shaders';
import {GRADE_SHADER_SOURCE} from './gradeShader';
import {createGrainTile} from './grain';

export interface ColorResources {
  gradeEffect: SkRuntimeEffect;
  grainTile: SkImage;
}

export function createColorResources(): ColorResources {
  return {
    gradeEffect: compileShader('GRADE_SHADER_SOURCE', GRADE_SHADER_SOURCE),
    grainTile: createGrainTile(),
  };
}
