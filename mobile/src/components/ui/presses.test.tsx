import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '.';

let start = 0;

/** The labels of the taps that count. Each tap is a label, a time and a height on the screen. */
function counted(...taps: [string, number, number][]) {
  const pressed: string[] = [];
  start += 60_000;
  render(
    <>
      {['Cell', 'Next', 'Pay'].map((label) => (
        <Button key={label} label={label} writes={label === 'Pay'} onPress={() => pressed.push(label)} />
      ))}
    </>,
  );
  for (const [name, at, pageY] of taps) {
    fireEvent.press(screen.getByRole('button', { name }), {
      nativeEvent: { pageX: 100, pageY, timestamp: start + at },
    });
  }
  return pressed;
}

test.each([150, 400])('a second tap %i ms later, on the same spot, presses nothing new', (at) => {
  expect(counted(['Cell', 0, 700], ['Pay', at, 710])).toEqual(['Cell']);
});

test('a control that writes takes one tap of a flurry', () => {
  expect(counted(['Pay', 0, 700], ['Pay', 300, 700], ['Pay', 600, 700])).toEqual(['Pay']);
});

test('a tap elsewhere, a later one and a repeat of a harmless one all count', () => {
  expect(counted(['Cell', 0, 300], ['Pay', 150, 700])).toEqual(['Cell', 'Pay']);
  expect(counted(['Cell', 0, 700], ['Pay', 500, 700])).toEqual(['Cell', 'Pay']);
  expect(counted(['Next', 0, 700], ['Next', 150, 700])).toEqual(['Next', 'Next']);
});
