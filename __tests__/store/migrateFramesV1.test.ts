import type {FrameId} from '../../src/catalog/frames';
import {getWorkingEdits, projectSchema} from '../../src/project/project';
import {migrateProjectV1} from '../../src/store/migrateProjectV1';
import {type OpV1, projectSchemaV1} from '../../src/store/projectSchemaV1';
import recordVersion1 from './projectRecordVersion1.json';

const RECORD = projectSchemaV1.parse(recordVersion1);

function createFrameOp(frameId: FrameId): OpV1 {
  return {id: frameId, createdAt: RECORD.createdAt, kind: 'frame', params: {frameId}};
}

it.each([
  ['vhs', 'super-8', {borderId: 'super-8', effects: []}],
  ['super-8', 'vhs', {borderId: 'none', effects: [{effectId: 'vhs', amount: 100}]}],
] as const)('still replaces the frame %s with %s', (firstId, secondId, expected) => {
  const ops = [createFrameOp(firstId), createFrameOp(secondId)];

  const project = projectSchema.parse(migrateProjectV1({...RECORD, ops, redo: []}));

  expect(getWorkingEdits(project).frame).toEqual({
    ...expected,
    date: {mode: 'taken'},
    shuffleCount: 0,
    caption: '',
  });
});

it('keeps the printed date, which was the local time of the import', () => {
  const createdAt = new Date(2026, 11, 31, 23, 30).toISOString();

  expect(migrateProjectV1({...RECORD, createdAt}).capturedAt).toBe('2026-12-31T23:30:00');
});

it('keeps the random seed', () => {
  expect(migrateProjectV1(RECORD).randomSeed).toBe(1234567);
});
