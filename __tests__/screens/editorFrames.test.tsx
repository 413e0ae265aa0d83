import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {type FrameParams, listFrameIds} from '../../src/project/frameParams';
import {getWorkingEdits} from '../../src/project/project';
import type {DatePickerProps} from '../../src/services/views';
import {pressButton, pressButtons, selectTab} from '../support/renderApp';
import {getStoredProject, listOpParams, renderEditor} from '../support/renderEditor';
import {createTestServices, type TestServices} from '../support/testServices';

const DatePicker = jest.fn((_props: DatePickerProps) => null);
let services: TestServices;

function getStoredFrame(): FrameParams {
  return getWorkingEdits(getStoredProject(services)).frame;
}

function listOptionNames(): string[] {
  return ['Date,', 'Caption', 'Amount', 'Shuffle'].filter(name =>
    screen.queryByRole('button', {name: new RegExp(`^${name}`)}),
  );
}

async function typeCaption(text: string): Promise<void> {
  await pressButtons('Instant Film', 'Caption');
  await fireEventAsync.changeText(screen.getByPlaceholderText('last day in Lisbon'), text);
}

beforeEach(async () => {
  services = await renderEditor({...createTestServices(), DatePicker});
  await selectTab('Frames');
});

it('keeps Light Leak, Date Stamp and Instant Film together', async () => {
  await pressButtons('Light Leak', 'Date Stamp', 'Instant Film');

  expect(listFrameIds(getStoredFrame())).toEqual(['instant-film', 'date-stamp', 'light-leak']);
});

it('removes only the border with None', async () => {
  await pressButtons('Light Leak', 'Film Strip', 'None');

  expect(listFrameIds(getStoredFrame())).toEqual(['light-leak']);
});

it.each([
  ['Instant Film', ['Date,', 'Caption']],
  ['Light Leak', ['Amount', 'Shuffle']],
])('shows only the options of %s', async (frameName, expectedNames) => {
  await pressButton(frameName);

  expect(listOptionNames()).toEqual(expectedNames);
});

it('shuffles the marks', async () => {
  await pressButtons('Dust & Scratches', 'Shuffle');

  expect(getStoredFrame().shuffleCount).toBe(1);
});

it('stores Today as a day', async () => {
  await pressButtons('Date Stamp', /^Date, /);

  await fireEventAsync.press(screen.getByRole('radio', {name: 'Today'}));

  expect(getStoredFrame().date).toEqual({
    mode: 'today',
    day: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
  });
});

it('prints the day that the picker turns to', async () => {
  await pressButtons('Date Stamp', /^Date, /);

  await act(async () => DatePicker.mock.lastCall![0].onChange('1987-12-31'));
  await pressButton('Done');

  expect(await screen.findByRole('button', {name: 'Date, 31 December 1987'})).toBeOnTheScreen();
});

it.each(['Done', 'Close'])('keeps a typed caption after %s', async buttonName => {
  await typeCaption(' São Paulo ');

  await pressButton(buttonName);

  expect(getStoredFrame().caption).toBe('São Paulo');
});

it('commits a typed caption as one op', async () => {
  await typeCaption('Por');
  await fireEventAsync.changeText(screen.getByDisplayValue('Por'), 'Porto');

  await pressButton('Done');

  expect(listOpParams(services)).toEqual([{borderId: 'instant-film'}, {caption: 'Porto'}]);
});

it('removes a caption', async () => {
  await typeCaption('Porto');

  await pressButtons('Done', 'Caption', 'Remove');

  expect(getStoredFrame().caption).toBe('');
});

describe('the length of a caption', () => {
  it('counts a joined emoji and a flag as one character each', async () => {
    await typeCaption('👩‍👩‍👧🇵🇹');

    expect(screen.getByText('2 / 40')).toBeOnTheScreen();
  });

  it('is truncated after the 40th emoji of a longer text', async () => {
    await typeCaption('🌊'.repeat(41));

    await pressButton('Done');

    expect(getStoredFrame().caption).toBe('🌊'.repeat(40));
  });
});
