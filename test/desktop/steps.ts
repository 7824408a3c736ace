import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { LOOPBACK_IP } from '../contracts/nodeResources';
import { pressWhenUnlocked } from '../ui/pressWhenUnlocked';

export async function pressControl(name, role = 'button') {
  await pressWhenUnlocked(await screen.findByRole(role, { name, disabled: false }));
}

export function pressKey(key) {
  act(() => DeviceEventEmitter.emit('shortcutKey', key));
}

export async function enterText(label, text) {
  fireEvent(await screen.findByLabelText(label), 'change', { nativeEvent: { text } });
}

export function waitForStatus(device, transferField, status) {
  return waitFor(() => expect(device.state[transferField]?.status).toBe(status));
}

/** Sends a request through the sender's engine, without its screens. */
export async function requestTransfer(sender, receiver, name) {
  const uri = sender.files.writeFile(name, 'abc');
  const address = { ip: LOOPBACK_IP, port: receiver.port };
  await act(async () => {
    await receiver.engine.startReceiving();
    await sender.engine.addSources([{ uri, kind: 'file', name }]);
    await sender.engine.sendFiles({ ...receiver.state.profile, ...address }, true);
  });
  await waitForStatus(receiver, 'incomingTransfer', 'pending');
}

/** Resolves with the PIN. */
export async function acceptRequest(receiver) {
  await waitForStatus(receiver, 'incomingTransfer', 'pending');
  const { id } = receiver.state.incomingTransfer;
  await act(() => receiver.engine.trustSender(id));
  return act(() => receiver.engine.acceptRequest(id));
}

/** A whole transfer through the two engines. Afterwards each device knows the other. */
export async function transferFile(sender, receiver, name) {
  await requestTransfer(sender, receiver, name);
  const pin = await acceptRequest(receiver);
  await waitForStatus(sender, 'outgoingTransfer', 'awaitingPin');
  await act(() => sender.engine.submitPin(pin));
  await waitForStatus(sender, 'outgoingTransfer', 'completed');
  await waitForStatus(receiver, 'incomingTransfer', 'completed');
  await act(() => sender.engine.dismissTransfer(sender.state.outgoingTransfer.id));
  await act(() => receiver.engine.dismissTransfer(receiver.state.incomingTransfer.id));
}
