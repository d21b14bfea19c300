import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { z } from 'zod';
import { fakeServer, renderScreen } from '../../../test';
import { FormMoney, FormSheet, FormText, changesIn, useZodForm } from '.';

const onSubmit = jest.fn();
const onClose = jest.fn();

function NameSheet() {
  const form = useZodForm(z.object({ name: z.string(), price: z.number().nullish() }), { name: '' });
  return (
    <FormSheet form={form} title="New court" submitLabel="Save" onSubmit={onSubmit} onClose={onClose}>
      <FormText form={form} name="name" label="Name" />
      <FormMoney form={form} name="price" label="Price" />
    </FormSheet>
  );
}

const press = async (name: string) => fireEventAsync.press(await screen.findByRole('button', { name }));

test('closes at once when what was typed has been taken out again', async () => {
  await renderScreen(<NameSheet />);
  fireEvent.changeText(screen.getByLabelText('Price'), '4');
  fireEvent.changeText(screen.getByLabelText('Price'), '');
  expect(screen.UNSAFE_getByType(BottomSheet).props.enablePanDownToClose).toBe(true);
  await press('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('asks before dropping typed text, offline too', async () => {
  const server = fakeServer();
  await renderScreen(<NameSheet />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sand');
  expect(screen.UNSAFE_getByType(BottomSheet).props.enablePanDownToClose).toBe(false);
  await fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();

  server.goOffline();
  await press('Close');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Enter saves, but not offline', async () => {
  const server = fakeServer();
  await renderScreen(<NameSheet />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sand');
  await fireEventAsync(screen.getByLabelText('Name'), 'submitEditing');
  server.goOffline();
  await fireEventAsync(screen.getByLabelText('Name'), 'submitEditing');
  expect(onSubmit.mock.calls).toEqual([[{ name: 'Sand' }]]);
});

test('an edit sends only what differs once it is cleaned up', async () => {
  function EditSheet() {
    const form = useZodForm(z.object({ name: z.string().trim(), price: z.number() }), {
      name: 'Sand',
      price: 4000,
    });
    return (
      <FormSheet
        form={form}
        title="Court"
        submitLabel="Save"
        onSubmit={(values) => onSubmit(changesIn(form, values))}
        onClose={onClose}
      >
        <FormText form={form} name="name" label="Name" />
        <FormMoney form={form} name="price" label="Price" />
      </FormSheet>
    );
  }
  await renderScreen(<EditSheet />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sand ');
  fireEvent.changeText(screen.getByLabelText('Price'), '45');
  await press('Save');
  expect(onSubmit.mock.calls).toEqual([[{ price: 4500 }]]);
});

test("stands on Android's keyboard, and leaves iOS's to the sheet's own input", async () => {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((read) => read!({ isVisible: true, height: 300 } as never));
  await renderScreen(<NameSheet />);
  expect(screen.UNSAFE_getByType(BottomSheet).props.bottomInset).toBe(Platform.OS === 'android' ? 300 : 0);
});
