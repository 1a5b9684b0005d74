import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a button and presses it. What follows at once, such as a form's check, is drawn too. */
export async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
