import '@/lib/i18n';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ChoiceField } from '../choices';
import { DateField } from '../date-field';
import { PickerField } from '../picker';
import { SwitchField } from '../switch';
import { TextField } from '../text-field';

const OPTIONS = [
  { value: 'weld', label: 'Welding' },
  { value: 'paint', label: 'Painting' },
];

function show(Component, props, initial = null) {
  const seen = {};
  function Form() {
    const form = useForm({ defaultValues: { answer: initial } });
    Object.assign(seen, form, { value: () => form.getValues('answer') });
    return <Component control={form.control} name="answer" label="Answer" {...props} />;
  }
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Form />
    </SafeAreaInsetsContext>,
  );
  return seen;
}

const field = () => screen.getByTestId('field-answer');

test.each([
  ['12.', 12],
  ['1.50', 1.5],
  ['１２', 12],
  ['1,5', '1,5'],
  ['1e3', '1e3'],
  ['', null],
])('a number typed as "%s" stays on screen and is held as %p', (text, held) => {
  const form = show(TextField, { kind: 'decimal' }, 7);
  fireEvent.changeText(field(), text);
  expect(field()).toHaveDisplayValue(text);
  expect(form.value()).toBe(held);
});

test('a password is hidden until the eye is pressed', () => {
  show(TextField, { kind: 'password' }, 'secret');
  expect(field()).toHaveProp('secureTextEntry', true);
  fireEvent.press(screen.getByLabelText('Show password'));
  expect(field()).toHaveProp('secureTextEntry', false);
});

test('an error replaces the hint', () => {
  const form = show(TextField, { hint: 'Be brief' });
  act(() => form.setError('answer', { message: 'Too long' }));
  expect(screen.getByText('Too long')).toBeOnTheScreen();
  expect(screen.queryByText('Be brief')).toBeNull();
});

test('multiple choices are ticked and unticked', () => {
  const form = show(ChoiceField, { options: OPTIONS, multiple: true }, ['weld']);
  fireEvent.press(screen.getByText('Painting'));
  fireEvent.press(screen.getByText('Welding'));
  expect(form.value()).toEqual(['paint']);
  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('Painting');
});

test('a picker says what is chosen', () => {
  show(PickerField, { options: OPTIONS }, 'paint');
  expect(field()).toHaveAccessibleName('Answer: Painting');
});

test('the whole row of a switch takes the tap', () => {
  const form = show(SwitchField, {}, false);
  fireEvent.press(screen.getByText('Answer'));
  expect(form.value()).toBe(true);
});

test.each([
  ['date', '2027-01-06', '2027-02-03'],
  ['time', '08:30', '23:05'],
])("the phone's %s picker gives back text", (mode, initial, expected) => {
  const form = show(DateField, { mode }, initial);
  fireEvent.press(field());
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  act(() => void picker.onValueChange({}, new Date(2027, 1, 3, 23, 5)));
  expect(form.value()).toBe(expected);
});
