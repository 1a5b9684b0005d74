import { fireEvent, screen } from '@testing-library/react-native';

export const SERVICE = {
  providers: [],
  sendsMail: true,
  termsUrl: null,
  privacyUrl: null,
  contactEmail: null,
};

export function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}
