import {fireEvent, render, screen} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {Button} from '../../src/components/Button';
import {ThemeProvider} from '../../src/providers/ThemeProvider';

interface TapOptions {
  timestamp: number;
  pageX?: number;
}

function renderButtons(): {onDone: jest.Mock; onSave: jest.Mock} {
  const [onDone, onSave] = [jest.fn(), jest.fn()];
  render(
    <ThemeProvider mode="dark">
      <Button label="Done" onPress={onDone} />
      <Button label="Save" onPress={onSave} />
    </ThemeProvider>,
  );
  return {onDone, onSave};
}

function tapButton(name: string, {timestamp, pageX = 100}: TapOptions): void {
  const button = screen.getByRole('button', {name});
  fireEvent(button, 'pressIn', {nativeEvent: {pageX, pageY: 100, timestamp}});
  fireEvent.press(button);
}

it('ignores the second tap of a double tap on a control that replaced the first', () => {
  const {onSave} = renderButtons();

  tapButton('Done', {timestamp: 10_000});
  tapButton('Save', {timestamp: 10_200});

  expect(onSave).not.toHaveBeenCalled();
});

it('accepts a tap at the same position after the double-tap interval', () => {
  const {onSave} = renderButtons();

  tapButton('Done', {timestamp: 20_000});
  tapButton('Save', {timestamp: 20_600});

  expect(onSave).toHaveBeenCalledTimes(1);
});

it('accepts an immediate tap at another position', () => {
  const {onSave} = renderButtons();

  tapButton('Done', {timestamp: 30_000});
  tapButton('Save', {timestamp: 30_200, pageX: 160});

  expect(onSave).toHaveBeenCalledTimes(1);
});

it('accepts both taps of a double tap on one control', () => {
  const {onDone} = renderButtons();

  tapButton('Done', {timestamp: 40_000});
  tapButton('Done', {timestamp: 40_200});

  expect(onDone).toHaveBeenCalledTimes(2);
});

it('ignores a press during which the label of the control changed', () => {
  const onRetry = jest.fn();
  const createButton = (label: string): ReactElement => (
    <ThemeProvider mode="dark">
      <Button label={label} onPress={onRetry} />
    </ThemeProvider>
  );
  render(createButton('Retry'));
  const nativeEvent = {pageX: 100, pageY: 100, timestamp: 50_000};
  fireEvent(screen.getByRole('button'), 'pressIn', {nativeEvent});

  screen.rerender(createButton('Retry · 2 credits'));
  fireEvent.press(screen.getByRole('button'));

  expect(onRetry).not.toHaveBeenCalled();
});
