import { act, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import {
  Button,
  Dialog,
  LeaveGuard,
  leaveSaved,
  MoreMenu,
  Screen,
  Sheet,
} from '@/components/shared';
import { Toasts } from '@/components/shared/Toasts';
import { useNav } from '@/lib/navigation';
import { endSession, useSession } from '@/stores/session';
import { hideToast, showToast } from '@/stores/toast';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  act(hideToast);
  jest.useRealTimers();
});

test('a dialog waits until the sheet before it has left', async () => {
  function Flow() {
    const [step, setStep] = useState('sheet');
    return (
      <>
        <Dialog visible={step === 'dialog'} onClose={jest.fn()} title="Second" />
        <Sheet visible={step === 'sheet'} onClose={jest.fn()} title="First">
          <Button label="Next" onPress={() => setStep('dialog')} />
        </Sheet>
      </>
    );
  }
  render(<Flow />);
  await press('Next');
  expect(screen.queryByText('Second')).toBeNull();
  await screen.findByText('Second');
  expect(screen.queryByText('First')).toBeNull();
});

test('a menu runs its action once, after it has left', async () => {
  const sheetsSeen = [];
  const onPress = () => sheetsSeen.push(screen.queryAllByText('This post').length);
  render(
    <MoreMenu title="This post" actions={[false, { icon: 'flag', label: 'Report', onPress }]} />,
  );
  await press('More options');
  await press('Report');
  await press('Report');
  await waitFor(() => expect(sheetsSeen).toEqual([0]));
});

test('a menu without actions has no button', () => {
  render(<MoreMenu actions={[false, null]} />);
  expect(screen.queryByRole('button')).toBeNull();
});

test('a toast leaves by itself, and stays longer with an action', async () => {
  const onPress = jest.fn();
  render(<Toasts />);
  act(() => showToast('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('Saved')).toBeNull();

  act(() => showToast('Removed', { label: 'Undo', onPress }));
  act(() => jest.advanceTimersByTime(4000));
  await press('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

describe('a screen with unsaved typing', () => {
  function Edited() {
    const nav = useNav();
    return (
      <Screen title="Edit" footer={<Button label="Save" onPress={() => leaveSaved(nav)} />}>
        <LeaveGuard when />
      </Screen>
    );
  }

  test('asks before Back discards it', async () => {
    const { visited } = renderScreen(<Edited />);
    await press('Back');
    await press('Keep editing');
    expect(visited()).toBeUndefined();
    await press('Back');
    await press('Discard');
    await waitFor(() => expect(visited()).toEqual({ name: 'Before' }));
  });

  test('does not ask after a save', async () => {
    const { visited } = renderScreen(<Edited />);
    await press('Save');
    expect(visited()).toEqual({ name: 'Before' });
  });
});

test('an Undo outlasts later toasts, waits its turn, and goes with the account', async () => {
  renderScreen(null);
  act(() => useSession.setState({ me: { id: 'ana' } }));
  const undone = [];
  act(() => {
    for (const name of ['Alba', 'Brasa', 'Cais']) {
      showToast(name, { label: `Undo ${name}`, lasting: true, onPress: () => undone.push(name) });
    }
    showToast('First');
    showToast('Second');
  });
  expect(screen.queryByText('First')).toBeNull();
  await press('Undo Brasa');
  await press('Undo Alba');
  expect(undone).toEqual(['Brasa', 'Alba']);
  expect(screen.getByText('Cais')).toBeOnTheScreen();
  act(endSession);
  expect(screen.queryByText(/Cais|Second/)).toBeNull();
});
