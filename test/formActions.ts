import { screen, userEvent } from '@testing-library/react-native';

export const pressButton = async (name) =>
  userEvent.press(await screen.findByRole('button', { name }));

/** Pastes each value into the field whose label is its key, then presses `buttonName`. */
export async function submitForm(valuesByLabel, buttonName) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), value);
  }
  await pressButton(buttonName);
}
