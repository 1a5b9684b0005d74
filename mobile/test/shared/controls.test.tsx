import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  Avatar,
  Button,
  Field,
  Pill,
  PillRow,
  Segments,
  Stars,
  ToggleRow,
} from '@/components/shared';

test.each([{ busy: true }, { disabled: true }])('a button with %o ignores presses', (state) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...state} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

test('the counter counts what a person sees, and cuts nothing', () => {
  const value = ` ${'👨‍👩‍👧‍👦'.repeat(501)} `;
  render(<Field label="Caption" value={value} onChangeText={jest.fn()} limit={{ max: 500 }} />);
  expect(screen.getByText('501 / 500')).toBeOnTheScreen();
  expect(screen.getByLabelText('Caption').props.maxLength).toBeUndefined();
});

test('a password can be shown', () => {
  render(<Field secret label="Password" value="secret" onChangeText={jest.fn()} />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('pills tell a screen reader what kind of choice they are', () => {
  render(
    <>
      <PillRow single>
        <Pill label="Newest" selected onPress={jest.fn()} />
      </PillRow>
      <PillRow wrap>
        <Pill label="Vegan" selected={false} onPress={jest.fn()} />
        <Pill label="City" onPress={jest.fn()} />
      </PillRow>
    </>,
  );
  expect(screen.getByRole('radio', { name: 'Newest' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Vegan' })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'City' })).toBeOnTheScreen();
});

test('segments mark the chosen one and report another', () => {
  const onChange = jest.fn();
  const options = [
    { value: 'following', label: 'Following' },
    { value: 'forYou', label: 'For You' },
  ];
  render(<Segments value="forYou" onChange={onChange} options={options} />);
  expect(screen.getByRole('tab', { name: 'For You' })).toBeSelected();
  fireEvent.press(screen.getByRole('tab', { name: 'Following' }));
  expect(onChange).toHaveBeenCalledWith('following');
});

test('the whole of a toggle row is its switch', () => {
  const onChange = jest.fn();
  render(<ToggleRow label="Likes" value onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Likes', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('stars say their value', () => {
  render(<Stars value={4.25} />);
  expect(screen.getByRole('img', { name: '4.3 out of 5 stars' })).toBeOnTheScreen();
});

test.each([
  ['élodie', 'É'],
  ['🌶️ ravi', 'R'],
  ['𠮷田', '𠮷'],
])('the initial of %s is %s', (displayName, initial) => {
  render(<Avatar person={{ displayName, avatarPath: null }} />);
  expect(screen.getByText(initial, { includeHiddenElements: true })).toBeTruthy();
});
