import {
  convertToBytes,
  convertToText,
  MULTICAST_GROUP,
  type MulticastSocket,
} from '@sidehop/core';

import { type CreateFixture, registerCleanup, registerFixture, waitUntil } from './fixture';

interface MulticastFixture {
  senderSocket: MulticastSocket;
  senderIp: string;
  receiverSocket: MulticastSocket;
  receiverIp: string;
  port: number;
}

/** Reserved for documentation, so no interface has it. It is never a destination. */
const UNASSIGNED_INTERFACE_IP = '192.0.2.1';

export function describeMulticastSocketContract(
  name: string,
  createFixture: CreateFixture<MulticastFixture>,
) {
  describe(`MulticastSocket contract: ${name}`, () => {
    const closeAfterTest = registerCleanup();
    const fixture = registerFixture(createFixture);

    async function joinGroup(socket: MulticastSocket, interfaceIps: string[]) {
      const messages = [];
      const membership = await socket.joinGroup({
        group: MULTICAST_GROUP,
        port: fixture.port,
        interfaceIps,
        onMessage: (bytes, remoteIp) => messages.push({ text: convertToText(bytes), remoteIp }),
      });
      return { membership: closeAfterTest(membership), messages };
    }

    async function sendToNewMember(senderIps: string[]) {
      const receiver = await joinGroup(fixture.receiverSocket, [fixture.receiverIp]);
      const sender = await joinGroup(fixture.senderSocket, senderIps);
      await sender.membership.send(convertToBytes('año'));
      await waitUntil(() => receiver.messages.length > 0);
      return receiver.messages;
    }

    it("delivers a message with the sender's address", async () => {
      const messages = await sendToNewMember([fixture.senderIp]);

      expect(messages).toEqual([{ text: 'año', remoteIp: fixture.senderIp }]);
    });

    it('sends on the remaining interface when another fails', async () => {
      const messages = await sendToNewMember([UNASSIGNED_INTERFACE_IP, fixture.senderIp]);

      expect(messages).toContainEqual({ text: 'año', remoteIp: fixture.senderIp });
    });

    it('delivers nothing to a closed membership', async () => {
      const { membership, messages } = await joinGroup(fixture.receiverSocket, [
        fixture.receiverIp,
      ]);

      await membership.close();
      await sendToNewMember([fixture.senderIp]);

      expect(messages).toEqual([]);
    });
  });
}
